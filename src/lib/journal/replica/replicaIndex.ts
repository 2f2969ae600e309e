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
  /** The greatest `permanentAt` of each month. Has no key for a month without imported moments. */
  permanentTimesByMonth: z.record(z.string(), z.number()).default({}),
  /** The `undoTimes` of the import record, as last received. */
  undoTimes: z.array(z.number()).default([]),
  /** The months that can still hold moments which `undoTimes` has undone, oldest first. */
  undoneMonthKeys: z.array(z.string()).default([]),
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
  permanentTimesByMonth: {},
  undoTimes: [],
  undoneMonthKeys: [],
};

/** Returns `values` with `value` for `monthKey`, or without that key when `value` is 0. */
function setMonthValue(
  values: Record<MonthKey, number>,
  monthKey: MonthKey,
  value: number,
): Record<MonthKey, number> {
  const nextValues = { ...values, [monthKey]: value };
  if (value === 0) {
    delete nextValues[monthKey];
  }
  return nextValues;
}

export function indexMonth(
  index: ReplicaIndex,
  monthKey: MonthKey,
  moments: readonly Moment[],
): ReplicaIndex {
  const permanentTime = Math.max(0, ...moments.map(moment => moment.permanentAt ?? 0));
  return {
    ...index,
    momentCountsByMonth: setMonthValue(index.momentCountsByMonth, monthKey, moments.length),
    permanentTimesByMonth: setMonthValue(index.permanentTimesByMonth, monthKey, permanentTime),
    draftDates: [
      ...index.draftDates.filter(localDate => getMonthKey(localDate) !== monthKey),
      ...moments.filter(moment => moment.state === 'draft').map(moment => moment.localDate),
    ],
  };
}

/** Stores `undoTimes`, which only grows, and marks the months that its new entries can affect. */
export function addUndoTimes(index: ReplicaIndex, undoTimes: number[]): ReplicaIndex {
  const firstNewTime = undoTimes[index.undoTimes.length];
  if (firstNewTime === undefined) {
    return index;
  }
  const monthKeys = Object.entries(index.permanentTimesByMonth)
    .filter(([, permanentTime]) => permanentTime > firstNewTime)
    .map(([monthKey]) => monthKey);
  const undoneMonthKeys = [...new Set([...index.undoneMonthKeys, ...monthKeys])].sort();
  return { ...index, undoTimes, undoneMonthKeys };
}

/** Moves `restoreCursor` so that `monthKey` is downloaded again. */
export function rewindRestoreCursor(index: ReplicaIndex, monthKey: MonthKey): ReplicaIndex {
  const restoreCursor = `${addMonthsToKey(monthKey, 1)}-01`;
  return restoreCursor > (index.restoreCursor ?? '') ? { ...index, restoreCursor } : index;
}
