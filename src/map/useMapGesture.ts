import { SECOND_MS } from '@fernday/domain';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { getWorldSize, type WorldCamera } from '@/lib/globe/mercator';
import { type MapSize, MAX_MAP_ZOOM, MIN_MAP_ZOOM, MOVE_DURATION_MS } from '@/platform/worldMap';

import { type AnimatedCamera, getVerticalRange } from './useAnimatedCamera';

const MAX_TAP_DISTANCE = 24;
const INERTIA_DURATION_MS = 750;

/** A cubic ease-out starts at 3 times its mean speed, so inertia starts at the finger's speed. */
const INERTIA_SECONDS = INERTIA_DURATION_MS / SECOND_MS / 3;

/** Pan with inertia, pinch and double tap. */
export function useMapGesture(
  { x, y, zoom, animateTo, emitChange }: AnimatedCamera,
  size: MapSize,
): ReturnType<typeof useSimultaneousGestures> {
  /** Returns the camera that keeps the same location under the screen point (`focalX`, `focalY`). */
  const getZoomedCamera = (zoomChange: number, focalX: number, focalY: number): WorldCamera => {
    'worklet';
    const nextZoom = clamp(zoom.get() + zoomChange, MIN_MAP_ZOOM, MAX_MAP_ZOOM);
    const shiftPerPoint = 1 / getWorldSize(zoom.get()) - 1 / getWorldSize(nextZoom);
    const nextY = y.get() + (focalY - size.height / 2) * shiftPerPoint;
    return {
      x: x.get() + (focalX - size.width / 2) * shiftPerPoint,
      y: clamp(nextY, ...getVerticalRange(nextZoom, size)),
      zoom: nextZoom,
    };
  };

  const getPannedCamera = (changeX: number, changeY: number): WorldCamera => {
    'worklet';
    const worldSize = getWorldSize(zoom.get());
    return {
      x: x.get() - changeX / worldSize,
      y: clamp(y.get() - changeY / worldSize, ...getVerticalRange(zoom.get(), size)),
      zoom: zoom.get(),
    };
  };

  /** Also cancels a running animation. */
  const setCamera = (camera: WorldCamera): void => {
    'worklet';
    x.set(camera.x);
    y.set(camera.y);
    zoom.set(camera.zoom);
  };

  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      setCamera(getPannedCamera(changeX, changeY));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const target = getPannedCamera(velocityX * INERTIA_SECONDS, velocityY * INERTIA_SECONDS);
      animateTo(target, INERTIA_DURATION_MS);
    },
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      setCamera(getZoomedCamera(Math.log2(scaleChange), focalX, focalY));
    },
    onDeactivate: emitChange,
  });

  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      'worklet';
      animateTo(getZoomedCamera(1, event.x, event.y), MOVE_DURATION_MS);
    },
  });

  return useSimultaneousGestures(pan, pinch, doubleTap);
}
