import { type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/theme/motion';

const TRACK_STYLE = { position: 'absolute', top: 0, bottom: 0, left: 0 } as const;

interface SlidingIndicatorProps {
  selectedIndex: number;
  itemCount: number;
  children: ReactNode;
}

/** Springs its child behind the selected one of `itemCount` equally wide siblings. */
export function SlidingIndicator({
  selectedIndex,
  itemCount,
  children,
}: SlidingIndicatorProps): ReactNode {
  const position = useDerivedValue(() => withSpring(selectedIndex, SPRING));
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));
  return (
    <Animated.View style={[TRACK_STYLE, { width: `${100 / itemCount}%` }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
