import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/theme/motion';

/** Fades in when `isVisible` becomes true. */
export function FadeInView({
  isVisible,
  style,
  children,
}: {
  isVisible: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (isVisible) {
      opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
    }
  }, [isVisible, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
