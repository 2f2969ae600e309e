import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomBar } from '@/hooks/ui/useBottomBar';

const FRAME_ASPECT_RATIO = 3 / 4;
const FRAME_MARGIN = 12;
const MIN_FRAME_HEIGHT = 190;
const HEADER_HEIGHT = 68;
const EDITOR_HEIGHT = 212;
/** The minimum fraction of `availableHeight` that the frame uses, for any `noticesHeight`. */
const MIN_FRAME_FRACTION = 0.55;

/** Returns the height of the media frame: 3:4, or less where that would hide the controls. */
export function useFrameHeight(hasEditor: boolean, noticesHeight: number): number {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { contentPadding } = useBottomBar();
  const reservedHeight =
    insets.top + HEADER_HEIGHT + contentPadding + (hasEditor ? EDITOR_HEIGHT : 0);
  const fullHeight = (width - 2 * FRAME_MARGIN) / FRAME_ASPECT_RATIO;
  const availableHeight = height - reservedHeight;
  const remainingHeight = Math.max(
    availableHeight - noticesHeight,
    availableHeight * MIN_FRAME_FRACTION,
  );
  return Math.max(Math.min(fullHeight, remainingHeight), MIN_FRAME_HEIGHT);
}
