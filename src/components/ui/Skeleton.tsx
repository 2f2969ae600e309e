import { commonStrings } from '@fernday/strings';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 700;

/** Pulses its children, which are `bg-muted` views in the geometry of the loading content. */
export function Skeleton({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={animatedStyle}>
      <View accessible role="progressbar" aria-label={commonStrings.loading} className={className}>
        {children}
      </View>
    </Animated.View>
  );
}
