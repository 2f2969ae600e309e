import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/theme/motion';

interface SpringInViewProps {
  initialScale: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Springs from `initialScale` to its full size when it mounts. */
export function SpringInView({ initialScale, style, children }: SpringInViewProps): ReactNode {
  const scale = useSharedValue(initialScale);
  useEffect(() => scale.set(withSpring(1, SPRING)), [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
