import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { splitIntoRows } from '@/lib/recap/posterLayout';

interface TileGridProps {
  gapClassName: string;
  /** Keyed tiles with the class `flex-1`. */
  children: ReactNode[];
}

/** Fills the free space of its parent with rows of tiles. */
export function TileGrid({ gapClassName, children }: TileGridProps): ReactNode {
  return (
    <View className={clsx('flex-1', gapClassName)}>
      {splitIntoRows(children).map((row, rowIndex) => (
        <View key={rowIndex} className={clsx('flex-1 flex-row', gapClassName)}>
          {row}
        </View>
      ))}
    </View>
  );
}
