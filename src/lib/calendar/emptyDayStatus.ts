import type { LocalDate } from '@fernday/domain';

import { isDateRestored } from './isDateRestored';

export interface HistoryBounds {
  /** The date of the earliest moment on the phone, or `today` when there is none. */
  firstEntryDate: LocalDate;
  /** A moment before this date is imported, and a day before it cannot have been missed. */
  joinDate: LocalDate;
  today: LocalDate;
  restoreCursor: LocalDate | null;
}

/** `unknown` is not restored yet. `outside` is before `firstEntryDate` or `joinDate`, or after today. */
export type EmptyDayStatus = 'missed' | 'outside' | 'today' | 'unknown';

/** Classifies a date that has no entry. */
export function getEmptyDayStatus(
  localDate: LocalDate,
  { firstEntryDate, joinDate, today, restoreCursor }: HistoryBounds,
): EmptyDayStatus {
  if (localDate > today) {
    return 'outside';
  }
  if (!isDateRestored(localDate, restoreCursor)) {
    return 'unknown';
  }
  if (localDate === today) {
    return 'today';
  }
  return localDate < firstEntryDate || localDate < joinDate ? 'outside' : 'missed';
}
