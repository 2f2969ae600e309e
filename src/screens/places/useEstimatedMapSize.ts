import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { MapSize } from '@/platform/worldMap';

export const MIN_MAP_HEIGHT = 200;

/** The space that the margins, the header, the place card and the tab bar take on most phones. */
const RESERVED_SIZE = { width: 28, height: 445 };

/** Returns the size of the map before its first layout. */
export function useEstimatedMapSize(): MapSize {
  const { width, height } = useSafeAreaFrame();
  return {
    width: width - RESERVED_SIZE.width,
    height: Math.max(height - RESERVED_SIZE.height, MIN_MAP_HEIGHT),
  };
}
