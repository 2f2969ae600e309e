import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/theme/motion';

/** Fades from `initialOpacity` to opaque, starting `delayMs` after `isVisible` becomes true. */
export function FadeInView({
  isVisible,
  initialOpacity = 0,
  delayMs = 0,
  style,
  children,
}: {
  isVisible: boolean;
  initialOpacity?: number;
  delayMs?: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const opacity = useSharedValue(initialOpacity);
  useEffect(() => {
    if (isVisible) {
      opacity.set(withDelay(delayMs, withTiming(1, { duration: FADE_DURATION_MS })));
    }
  }, [delayMs, isVisible, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
