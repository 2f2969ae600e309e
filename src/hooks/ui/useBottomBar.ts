import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BAR_HEIGHT = 56;

const MIN_BOTTOM_OFFSET = 12;
const CONTENT_GAP = 16;

interface BottomBarLayout {
  /** The distance from the screen's bottom edge to the floating bar. */
  bottomOffset: number;
  /** The distance from the screen's bottom edge to the top of the bar. */
  topOffset: number;
  /** The bottom padding with which scrolling content clears the bar. */
  contentPadding: number;
}

/** `controlHeight` is the measured height of a control whose text can make the bar taller. */
export function useBottomBar(controlHeight = 0): BottomBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_OFFSET);
  const topOffset = bottomOffset + Math.max(controlHeight, MIN_BAR_HEIGHT);
  return { bottomOffset, topOffset, contentPadding: topOffset + CONTENT_GAP };
}
