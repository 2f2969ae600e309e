import type { LocalDate } from '@fernday/domain';
import {
  formatFullDate,
  formatSyncStatus,
  historyStrings,
  mediaTypeNames,
  moodNames,
} from '@fernday/strings';

import type { JournalEntry } from '@/lib/journal/journalTypes';

import { getEmptyDayStatus, type HistoryBounds } from './emptyDayStatus';

/** Returns the screen reader label of a day, such as "Friday 5 March, photo, calm". */
export function formatDayLabel(entry: JournalEntry, today: LocalDate): string {
  const date = formatFullDate(entry.localDate, today);
  const { mediaType, mood, syncStatus } = entry;
  const details = [
    mediaTypeNames[mediaType],
    mood && moodNames[mood],
    syncStatus.kind !== 'saved' && formatSyncStatus(syncStatus),
  ];
  return `${date}, ${details.filter(Boolean).join(', ').toLowerCase()}`;
}

/** Returns the screen reader label of a day without an entry. */
export function formatEmptyDayLabel(localDate: LocalDate, bounds: HistoryBounds): string {
  const date = formatFullDate(localDate, bounds.today);
  switch (getEmptyDayStatus(localDate, bounds)) {
    case 'outside':
      return date;
    case 'unknown':
      return `${date}, ${historyStrings.notRestored}`;
    case 'missed':
    case 'today':
      return `${date}, ${historyStrings.noMoment}`;
  }
}
