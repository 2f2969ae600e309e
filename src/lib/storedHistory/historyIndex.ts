import {
  addMonthsToKey,
  getMonthKey,
  localDateSchema,
  type Moment,
  type MonthKey,
} from '@fernday/domain';
import { z } from 'zod';

/** What the app needs to know about stored history without reading every month. */
export const historyIndexSchema = z.object({
  /** Has no key for a month without moments. */
  momentCountsByMonth: z.record(z.string(), z.number()),
  /** The moments that can still be deleted, which `updateCursor` cannot detect. */
  draftDates: z.array(localDateSchema),
  /** Every update until this `updatedAt` is stored or will be restored. Null on a new phone. */
  updateCursor: z.number().nullable(),
  /** Moments before this date are not downloaded yet. Null when the restore is complete. */
  restoreCursor: localDateSchema.nullable(),
});
export type HistoryIndex = z.infer<typeof historyIndexSchema>;

export const INITIAL_HISTORY_INDEX: HistoryIndex = {
  momentCountsByMonth: {},
  draftDates: [],
  updateCursor: null,
  restoreCursor: '9999-12-31',
};

export function indexMonth(
  index: HistoryIndex,
  monthKey: MonthKey,
  moments: readonly Moment[],
): HistoryIndex {
  const momentCounts = Object.entries({ ...index.momentCountsByMonth, [monthKey]: moments.length });
  return {
    ...index,
    momentCountsByMonth: Object.fromEntries(momentCounts.filter(([, count]) => count > 0)),
    draftDates: [
      ...index.draftDates.filter(localDate => getMonthKey(localDate) !== monthKey),
      ...moments.filter(moment => moment.state === 'draft').map(moment => moment.localDate),
    ],
  };
}

/** Moves `restoreCursor` so that `monthKey` is downloaded again. */
export function rewindRestoreCursor(index: HistoryIndex, monthKey: MonthKey): HistoryIndex {
  const restoreCursor = `${addMonthsToKey(monthKey, 1)}-01`;
  return restoreCursor > (index.restoreCursor ?? '') ? { ...index, restoreCursor } : index;
}
