import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/theme/motion';

/** Fades in, starting `delayMs` after `isVisible` becomes true. */
export function FadeInView({
  isVisible,
  delayMs = 0,
  style,
  children,
}: {
  isVisible: boolean;
  delayMs?: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (isVisible) {
      opacity.set(withDelay(delayMs, withTiming(1, { duration: FADE_DURATION_MS })));
    }
  }, [delayMs, isVisible, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
