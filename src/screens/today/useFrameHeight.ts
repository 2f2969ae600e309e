import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomBar } from '@/hooks/ui/useBottomBar';

const FRAME_ASPECT_RATIO = 3 / 4;
const FRAME_MARGIN = 12;
const MIN_FRAME_HEIGHT = 190;
const HEADER_HEIGHT = 68;
const EDITOR_HEIGHT = 212;

/** Returns the height of the media frame: 3:4, or less where that would hide the controls. */
export function useFrameHeight(hasEditor: boolean): number {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { contentPadding } = useBottomBar();
  const reservedHeight =
    insets.top + HEADER_HEIGHT + contentPadding + (hasEditor ? EDITOR_HEIGHT : 0);
  const fullHeight = (width - 2 * FRAME_MARGIN) / FRAME_ASPECT_RATIO;
  return Math.max(Math.min(fullHeight, height - reservedHeight), MIN_FRAME_HEIGHT);
}
