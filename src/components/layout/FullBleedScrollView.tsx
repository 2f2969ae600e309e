import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The scroll offset from which the scrim is opaque. */
const OPAQUE_SCROLL_OFFSET = 16;

/** Starts its content behind the status bar, and fades in a scrim there as the content scrolls. */
export function FullBleedScrollView({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, OPAQUE_SCROLL_OFFSET], [0, 1], 'clamp'),
  }));
  return (
    <>
      <ScrollView
        testID="full-bleed-scroll-view"
        bounces={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={event => scrollOffset.set(event.nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      <View className="pointer-events-none absolute inset-x-0 top-0" style={{ height: insets.top }}>
        <Animated.View testID="status-bar-scrim" style={[StyleSheet.absoluteFill, scrimStyle]}>
          <View className="flex-1 bg-background" />
        </Animated.View>
      </View>
    </>
  );
}
