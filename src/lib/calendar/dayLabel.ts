import type { LocalDate } from '@fernday/domain';
import {
  formatFullDate,
  formatSyncStatus,
  historyStrings,
  mediaTypeNames,
  moodNames,
} from '@fernday/strings';

import type { JournalEntry } from '@/lib/journal/journalTypes';

/** Returns the screen reader label of a day, such as "Friday 5 March, photo, calm". */
export function formatDayLabel(
  localDate: LocalDate,
  entry: JournalEntry | undefined,
  today: LocalDate,
): string {
  const date = formatFullDate(localDate, today);
  if (!entry) {
    return localDate > today ? date : `${date}, ${historyStrings.noMoment}`;
  }
  const { mediaType, mood, syncStatus } = entry;
  const details = [
    mediaTypeNames[mediaType],
    mood && moodNames[mood],
    syncStatus.kind !== 'saved' && formatSyncStatus(syncStatus),
  ];
  return `${date}, ${details.filter(Boolean).join(', ').toLowerCase()}`;
}

/** Returns the screen reader label of a day whose moment, if it has one, is not restored yet. */
export function formatUnknownDayLabel(localDate: LocalDate, today: LocalDate): string {
  return `${formatFullDate(localDate, today)}, ${historyStrings.notRestored}`;
}
