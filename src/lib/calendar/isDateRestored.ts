import type { LocalDate } from '@fernday/domain';

/**
 * Returns true when the phone has every moment from `localDate` onwards, so a period is complete
 * when its first date is restored. Otherwise a date without an entry is unknown, not missed.
 */
export function isDateRestored(localDate: LocalDate, restoreCursor: LocalDate | null): boolean {
  return restoreCursor === null || localDate >= restoreCursor;
}
