import { AppError, importRecordSchema, MAX_IMPORTED_BYTES, timestampSchema } from '@fernday/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

const recentDaysSchema = importRecordSchema.shape.recentDays.element.extend({
  byteCount: z.number(),
});
type RecentDays = z.infer<typeof recentDaysSchema>;

/** Parses `imports/{userId}` with the fields that phones do not need. */
export const serverRecordSchema = importRecordSchema.extend({
  recentDays: z.array(recentDaysSchema),
  /** The greatest `createdAt` of an imported moment, or the last undo time if that is greater. */
  changedAt: timestampSchema,
  /** The earliest undo time whose moments are not all deleted yet. */
  unfinishedUndoAt: timestampSchema.nullable(),
});
export type ServerImportRecord = z.infer<typeof serverRecordSchema>;

export const EMPTY_RECORD: ServerImportRecord = {
  byteCount: 0,
  recentDays: [],
  undoTimes: [],
  changedAt: 0,
  unfinishedUndoAt: null,
};

export function assertWithinImportLimit(record: ServerImportRecord, addedByteCount: number): void {
  const byteCount = record.byteCount + addedByteCount;
  if (byteCount > MAX_IMPORTED_BYTES) {
    throw new AppError(
      'import-limit-reached',
      `byteCount must be at most ${MAX_IMPORTED_BYTES}, received ${byteCount}`,
    );
  }
}

/** Throws `import-undone` when `record` has gained an undo time since it had `undoCount` of them. */
export function assertUndoCount({ undoTimes }: ServerImportRecord, undoCount: number): void {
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
export function getCreationTime({ changedAt, undoTimes }: ServerImportRecord, now: Date): number {
  return Math.max(now.getTime(), changedAt, (undoTimes.at(-1) ?? 0) + 1);
}

/** Returns `record` with `newDays`, and without the entries that are permanent at `createdAt`. */
export function addRecentDays(
  record: ServerImportRecord,
  createdAt: number,
  newDays: RecentDays,
): ServerImportRecord {
  const undoableDays = record.recentDays.filter(days => days.permanentAt > createdAt);
  const earlierDays = undoableDays.find(days => days.permanentAt === newDays.permanentAt);
  const mergedDays = {
    permanentAt: newDays.permanentAt,
    dayCount: (earlierDays?.dayCount ?? 0) + newDays.dayCount,
    byteCount: (earlierDays?.byteCount ?? 0) + newDays.byteCount,
  };
  return {
    ...record,
    byteCount: record.byteCount + newDays.byteCount,
    recentDays: [...undoableDays.filter(days => days !== earlierDays), mergedDays],
    changedAt: createdAt,
  };
}

/** Appends an undo time that is not before any `createdAt`, and refunds the days that it undoes. */
export function addUndo(
  record: ServerImportRecord,
  now: Date,
): { nextRecord: ServerImportRecord; removedDayCount: number } {
  const undoTime = Math.max(now.getTime(), record.changedAt);
  const undoneDays = record.recentDays.filter(days => days.permanentAt > undoTime);
  return {
    removedDayCount: sumBy(undoneDays, days => days.dayCount),
    nextRecord: {
      byteCount: record.byteCount - sumBy(undoneDays, days => days.byteCount),
      recentDays: [],
      undoTimes: [...record.undoTimes, undoTime],
      changedAt: undoTime,
      unfinishedUndoAt: record.unfinishedUndoAt ?? undoTime,
    },
  };
}
