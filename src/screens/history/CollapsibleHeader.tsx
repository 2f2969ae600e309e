import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/theme/motion';

interface CollapsibleHeaderProps {
  /** The distance by which the header slides up, above the content that follows it. */
  hiddenHeight: number;
  onHeightChange(height: number): void;
  children: ReactNode;
}

export function CollapsibleHeader({
  hiddenHeight,
  onHeightChange,
  children,
}: CollapsibleHeaderProps): ReactNode {
  const translateY = useSharedValue(0);
  useEffect(() => {
    translateY.set(withTiming(-hiddenHeight, { duration: FADE_DURATION_MS }));
  }, [hiddenHeight, translateY]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  return (
    <Animated.View style={[styles.header, animatedStyle]}>
      <View
        className="bg-background"
        onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ header: { zIndex: 1 } });
