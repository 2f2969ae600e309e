import { type ReactNode, useDeferredValue } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useIncrementalMount } from '@/hooks/ui/useIncrementalMount';
import type { WorldMapProps } from '@/platform/worldMap';

const MARKERS_PER_BATCH = 8;

/** Adds new markers to the platform's map in batches, since each has worklets to serialize. */
export function IncrementalMap({ markers, ...props }: WorldMapProps): ReactNode {
  const { WorldMap } = useServices();
  const deferredMarkers = useDeferredValue(markers);
  const mountedIds = useIncrementalMount(
    deferredMarkers.map(marker => marker.id),
    MARKERS_PER_BATCH,
  );
  return (
    <WorldMap {...props} markers={deferredMarkers.filter(marker => mountedIds.has(marker.id))} />
  );
}
