import type { JournalEntry } from '@/lib/journal/journalTypes';

/** Returns the entries of the loaded `months` (newest month first), newest first. */
export function listLoadedEntries(
  months: readonly (readonly JournalEntry[] | undefined)[],
): JournalEntry[] {
  return months.filter(month => month !== undefined).flatMap(month => [...month].reverse());
}
