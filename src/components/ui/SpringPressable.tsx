import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/theme/motion';

interface SpringPressableProps extends Omit<
  PressableProps,
  'children' | 'onPressIn' | 'onPressOut'
> {
  pressedScale?: number;
  children: ReactNode;
}

/** A button that scales while pressed. It never changes opacity, which breaks system glass. */
export function SpringPressable({
  pressedScale = 0.97,
  children,
  ...props
}: SpringPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      {...props}
    >
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </Pressable>
  );
}
