import { AppError, importRecordSchema, MAX_IMPORTED_BYTES, timestampSchema } from '@fernday/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

const recentDaysSchema = importRecordSchema.shape.recentDays.element.extend({
  byteCount: z.number(),
});
type RecentDays = z.infer<typeof recentDaysSchema>;

/** Parses `imports/{userId}` with the fields that phones do not need. */
export const importLedgerSchema = importRecordSchema.extend({
  recentDays: z.array(recentDaysSchema),
  /** The greatest `createdAt` of an imported moment, or the last undo time if that is greater. */
  changedAt: timestampSchema,
  /** The earliest undo time whose moments are not all deleted yet. */
  unfinishedUndoAt: timestampSchema.nullable(),
});
export type ImportLedger = z.infer<typeof importLedgerSchema>;

export const EMPTY_LEDGER: ImportLedger = {
  byteCount: 0,
  recentDays: [],
  undoTimes: [],
  changedAt: 0,
  unfinishedUndoAt: null,
};

export function assertWithinImportLimit(ledger: ImportLedger, addedByteCount: number): void {
  const byteCount = ledger.byteCount + addedByteCount;
  if (byteCount > MAX_IMPORTED_BYTES) {
    throw new AppError(
      'import-limit-reached',
      `byteCount must be at most ${MAX_IMPORTED_BYTES}, received ${byteCount}`,
    );
  }
}

/** Throws `import-undone` when `ledger` has gained an undo time since it had `undoCount` of them. */
export function assertUndoCount({ undoTimes }: ImportLedger, undoCount: number): void {
  if (undoCount !== undoTimes.length) {
    throw new AppError(
      undoCount < undoTimes.length ? 'import-undone' : 'invalid-request',
      `undoCount must be ${undoTimes.length}, received ${undoCount}`,
    );
  }
}

/**
 * Returns the `createdAt` of the next imported moments. It is after every undo time, also when the
 * clocks of two server instances disagree.
 */
export function getCreationTime({ changedAt, undoTimes }: ImportLedger, now: Date): number {
  return Math.max(now.getTime(), changedAt, (undoTimes.at(-1) ?? 0) + 1);
}

/** Returns `ledger` with `newDays`, and without the entries that are permanent at `createdAt`. */
export function recordDays(
  ledger: ImportLedger,
  createdAt: number,
  newDays: RecentDays,
): ImportLedger {
  const undoableDays = ledger.recentDays.filter(days => days.permanentAt > createdAt);
  const earlierDays = undoableDays.find(days => days.permanentAt === newDays.permanentAt);
  const mergedDays = {
    permanentAt: newDays.permanentAt,
    dayCount: (earlierDays?.dayCount ?? 0) + newDays.dayCount,
    byteCount: (earlierDays?.byteCount ?? 0) + newDays.byteCount,
  };
  return {
    ...ledger,
    byteCount: ledger.byteCount + newDays.byteCount,
    recentDays: [...undoableDays.filter(days => days !== earlierDays), mergedDays],
    changedAt: createdAt,
  };
}

/** Appends an undo time that is not before any `createdAt`, and refunds the days that it undoes. */
export function recordUndo(
  ledger: ImportLedger,
  now: Date,
): { nextLedger: ImportLedger; removedDayCount: number } {
  const undoTime = Math.max(now.getTime(), ledger.changedAt);
  const undoneDays = ledger.recentDays.filter(days => days.permanentAt > undoTime);
  return {
    removedDayCount: sumBy(undoneDays, days => days.dayCount),
    nextLedger: {
      byteCount: ledger.byteCount - sumBy(undoneDays, days => days.byteCount),
      recentDays: [],
      undoTimes: [...ledger.undoTimes, undoTime],
      changedAt: undoTime,
      unfinishedUndoAt: ledger.unfinishedUndoAt ?? undoTime,
    },
  };
}
