import { todayStrings } from '@fernday/strings';
import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { SpringInView } from '@/components/ui/SpringInView';
import { useTimeout } from '@/hooks/ui/useTimeout';
import type { CameraController } from '@/platform/camera';
import { FIXED_COLORS } from '@/theme/fixedColors';

const FOCUS_MARK_SIZE = 72;
const FOCUS_MARK_DURATION_MS = 900;
const FOCUS_MARK_STYLE = {
  position: 'absolute',
  width: FOCUS_MARK_SIZE,
  height: FOCUS_MARK_SIZE,
  margin: -FOCUS_MARK_SIZE / 2,
  borderColor: FIXED_COLORS.cameraHighlight,
  borderRadius: 12,
  borderWidth: 1.5,
} as const;

/** Pinch to zoom and tap to focus. */
export function CameraGestures({
  cameraRef,
}: {
  cameraRef: RefObject<CameraController | null>;
}): ReactNode {
  const zoomFactorRef = useRef(1);
  const [displayedZoom, setDisplayedZoom] = useState(1);
  const [focusPoint, setFocusPoint] = useState<{ x: number; y: number } | null>(null);

  const pinch = usePinchGesture({
    testID: 'camera-pinch',
    runOnJS: true,
    onUpdate({ scaleChange }) {
      zoomFactorRef.current = cameraRef.current?.setZoom(zoomFactorRef.current * scaleChange) ?? 1;
      setDisplayedZoom(Number(zoomFactorRef.current.toFixed(1)));
    },
  });
  const tap = useTapGesture({
    testID: 'camera-tap',
    runOnJS: true,
    onActivate({ x, y }) {
      cameraRef.current?.focusAt({ x, y });
      setFocusPoint({ x, y });
    },
  });
  const gesture = useCompetingGestures(pinch, tap);

  // The camera outlives this component, so it may still be zoomed from the previous capture.
  useEffect(() => void cameraRef.current?.setZoom(1), [cameraRef]);

  useTimeout(focusPoint, FOCUS_MARK_DURATION_MS, () => setFocusPoint(null));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="absolute inset-0" />
      </GestureDetector>
      <View className="pointer-events-none absolute inset-0 items-center justify-end pb-36">
        {focusPoint && (
          <SpringInView
            key={`${focusPoint.x},${focusPoint.y}`}
            initialScale={1.3}
            style={[FOCUS_MARK_STYLE, { left: focusPoint.x, top: focusPoint.y }]}
          />
        )}
        {displayedZoom !== 1 && (
          <MediaCapsule label={todayStrings.camera.formatZoomFactor(displayedZoom)} />
        )}
      </View>
    </>
  );
}
