import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BOTTOM_BAR_HEIGHT = 56;

const MIN_BOTTOM_OFFSET = 12;
const CONTENT_GAP = 16;

interface BottomBarLayout {
  /** The distance from the screen's bottom edge to the floating bar. */
  bottomOffset: number;
  /** The bottom padding with which scrolling content clears the bar. */
  contentPadding: number;
}

export function useBottomBar(): BottomBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_OFFSET);
  return { bottomOffset, contentPadding: bottomOffset + BOTTOM_BAR_HEIGHT + CONTENT_GAP };
}
