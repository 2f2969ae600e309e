import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that content of `size`, scaled about its centre, still covers the screen. */
function clampOffset(offset: number, size: number, scale: number): number {
  'worklet';
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Returns the offset that keeps the content under `focalPoint` in place when scaling by `ratio`. */
function getZoomedOffset(offset: number, size: number, focalPoint: number, ratio: number): number {
  'worklet';
  const focalOffset = focalPoint - size / 2;
  return focalOffset + (offset - focalOffset) * ratio;
}

/** Fills the screen and lets the user pinch, pan and double-tap its content. */
export function ZoomView({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    testID: 'viewer-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      scale.set(nextScale);
      offsetX.set(
        clampOffset(getZoomedOffset(offsetX.get(), width, focalX, ratio), width, nextScale),
      );
      offsetY.set(
        clampOffset(getZoomedOffset(offsetY.get(), height, focalY, ratio), height, nextScale),
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming(getZoomedOffset(0, width, x, nextScale)));
      offsetY.set(withTiming(getZoomedOffset(0, height, y, nextScale)));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1">
        <Animated.View testID="zoomed-content" style={[StyleSheet.absoluteFill, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
