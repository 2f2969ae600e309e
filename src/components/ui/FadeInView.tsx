import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/theme/motion';

/** Fills its parent and fades in when `isVisible` becomes true. */
export function FadeInView({
  isVisible,
  children,
}: {
  isVisible: boolean;
  children: ReactNode;
}): ReactNode {
  const opacity = useSharedValue(isVisible ? 1 : 0);
  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: FADE_DURATION_MS }));
  }, [isVisible, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}
