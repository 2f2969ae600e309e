import { type ReactNode, useDeferredValue } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useIncrementalMount } from '@/hooks/ui/useIncrementalMount';
import type { GlobeMapProps } from '@/platform/globeMap';

const MARKERS_PER_BATCH = 8;

/** Adds new markers to the platform's map in batches, since each has worklets to serialize. */
export function IncrementalMap({ markers, ...props }: GlobeMapProps): ReactNode {
  const { GlobeMap } = useServices();
  const deferredMarkers = useDeferredValue(markers);
  const mountedIds = useIncrementalMount(
    deferredMarkers.map(marker => marker.id),
    MARKERS_PER_BATCH,
  );
  return (
    <GlobeMap {...props} markers={deferredMarkers.filter(marker => mountedIds.has(marker.id))} />
  );
}
