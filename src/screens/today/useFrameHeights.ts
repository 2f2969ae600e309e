import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomBar } from '@/hooks/ui/useBottomBar';

const MEDIA_ASPECT_RATIO = 3 / 4;
const FRAME_MARGIN = 12;
const HEADER_HEIGHT = 68;
/** Fits the camera's controls, for any `noticesHeight`. */
const MIN_CAMERA_HEIGHT = 260;

interface FrameHeights {
  /** The height of a whole 3:4 capture. */
  mediaHeight: number;
  /** The free height between the notices and the tab bar. */
  cameraHeight: number;
}

export function useFrameHeights(noticesHeight: number): FrameHeights {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { contentPadding } = useBottomBar();
  const freeHeight = height - insets.top - HEADER_HEIGHT - noticesHeight - contentPadding;
  return {
    mediaHeight: (width - 2 * FRAME_MARGIN) / MEDIA_ASPECT_RATIO,
    cameraHeight: Math.max(freeHeight, MIN_CAMERA_HEIGHT),
  };
}
