import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useBottomBar } from '@/hooks/ui/useBottomBar';

const PANEL_HEIGHTS = { summary: 172, summaryWithNotice: 300, editor: 196 };
const MIN_HEIGHT_FRACTION = 0.35;

export type PanelKind = keyof typeof PANEL_HEIGHTS;

/** Returns the media height that leaves room for the panel below it. */
export function useMediaHeight(panelKind: PanelKind): number {
  const { height } = useSafeAreaFrame();
  const { contentPadding } = useBottomBar();
  return Math.max(height - contentPadding - PANEL_HEIGHTS[panelKind], height * MIN_HEIGHT_FRACTION);
}
