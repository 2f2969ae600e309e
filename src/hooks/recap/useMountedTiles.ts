import type { LocalDate } from '@fernday/domain';

import { useIncrementalMount } from '@/hooks/ui/useIncrementalMount';
import type { Recap } from '@/lib/recap/buildRecap';

const MOUNT_BATCH_SIZE = 24;

interface MountedTiles {
  mountedDates: ReadonlySet<LocalDate>;
  /** True when `recap` has tiles and all are mounted, so that a capture has no holes. */
  isComplete: boolean;
}

export function useMountedTiles(recap: Recap | undefined): MountedTiles {
  const localDates = recap?.entries.map(entry => entry.localDate) ?? [];
  const mountedDates = useIncrementalMount(localDates, MOUNT_BATCH_SIZE);
  const isComplete =
    localDates.length > 0 && localDates.every(localDate => mountedDates.has(localDate));
  return { mountedDates, isComplete };
}
