import {
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getWorldSize,
  projectCoordinates,
  unprojectPoint,
  type WorldCamera,
} from '@/lib/globe/mercator';
import type { MapSize, WorldMapProps } from '@/platform/worldMap';

/** The tile map's camera, which moves on the UI thread. Its functions are worklets. */
export interface AnimatedCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
  /** Calls `onCameraChange` with `target` at once, so that its pins load during the animation. */
  animateTo(target: WorldCamera, durationMs: number): void;
  /** Calls `onCameraChange` with the current position. */
  emitChange(): void;
}

/** Returns the range of the camera's `y` in which the world fills the screen. */
export function getVerticalRange(zoom: number, { height }: MapSize): [number, number] {
  'worklet';
  const halfHeight = Math.min(height / 2 / getWorldSize(zoom), 0.5);
  return [halfHeight, 1 - halfHeight];
}

export function useAnimatedCamera({
  initialCamera,
  size,
  onCameraChange,
}: Pick<WorldMapProps, 'initialCamera' | 'size' | 'onCameraChange'>): AnimatedCamera {
  const initialPoint = projectCoordinates(initialCamera.center);
  const x = useSharedValue(initialPoint.x);
  const y = useSharedValue(clamp(initialPoint.y, ...getVerticalRange(initialCamera.zoom, size)));
  const zoom = useSharedValue(initialCamera.zoom);

  const handleChange = (camera: WorldCamera): void =>
    onCameraChange({ center: unprojectPoint(camera), zoom: camera.zoom });

  const emitChange = (): void => {
    'worklet';
    scheduleOnRN(handleChange, { x: x.get(), y: y.get(), zoom: zoom.get() });
  };

  const animateTo = (target: WorldCamera, durationMs: number): void => {
    'worklet';
    const targetY = clamp(target.y, ...getVerticalRange(target.zoom, size));
    const timing = { duration: durationMs, easing: Easing.out(Easing.cubic) };
    x.set(withTiming(target.x, timing));
    y.set(withTiming(targetY, timing));
    zoom.set(withTiming(target.zoom, timing));
    scheduleOnRN(handleChange, { ...target, y: targetY });
  };

  return { x, y, zoom, animateTo, emitChange };
}
