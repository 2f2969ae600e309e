import { addMonthsToKey, getMonthKey, type Moment, type MonthKey } from '@fernday/domain';
import { z } from 'zod';

import type { RecordFormat } from '@/lib/storage/storedRecord';

/** What the app needs to know about the replica without reading every month. */
const replicaIndexSchema = z.object({
  /** Has no key for a month without moments. */
  momentCountsByMonth: z.record(z.string(), z.number()),
  /** The moments that can still be deleted, which `updateCursor` cannot detect. */
  draftDates: z.array(z.iso.date()),
  /** Every update until this `updatedAt` is stored or will be restored. Null on a new phone. */
  updateCursor: z.number().nullable(),
  /** Moments before this date are not downloaded yet. Null when the restore is complete. */
  restoreCursor: z.iso.date().nullable(),
});
export type ReplicaIndex = z.infer<typeof replicaIndexSchema>;

export const REPLICA_INDEX_FORMAT: RecordFormat<ReplicaIndex> = {
  schema: replicaIndexSchema,
  migrations: [],
};

export const INITIAL_REPLICA_INDEX: ReplicaIndex = {
  momentCountsByMonth: {},
  draftDates: [],
  updateCursor: null,
  restoreCursor: '9999-12-31',
};

export function indexMonth(
  index: ReplicaIndex,
  monthKey: MonthKey,
  moments: readonly Moment[],
): ReplicaIndex {
  const momentCountsByMonth = { ...index.momentCountsByMonth, [monthKey]: moments.length };
  if (moments.length === 0) {
    delete momentCountsByMonth[monthKey];
  }
  return {
    ...index,
    momentCountsByMonth,
    draftDates: [
      ...index.draftDates.filter(localDate => getMonthKey(localDate) !== monthKey),
      ...moments.filter(moment => moment.state === 'draft').map(moment => moment.localDate),
    ],
  };
}

/** Moves `restoreCursor` so that `monthKey` is downloaded again. */
export function rewindRestoreCursor(index: ReplicaIndex, monthKey: MonthKey): ReplicaIndex {
  const restoreCursor = `${addMonthsToKey(monthKey, 1)}-01`;
  return restoreCursor > (index.restoreCursor ?? '') ? { ...index, restoreCursor } : index;
}
