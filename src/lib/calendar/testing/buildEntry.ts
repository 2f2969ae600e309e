import type { JournalEntry } from '@/lib/journal/journalTypes';
import { buildMoment } from '@/testing/momentFactory';

export function buildEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    syncStatus: { kind: 'saved' },
    audienceStatus: { kind: 'confirmed' },
    ...buildMoment(overrides),
  };
}

export function buildEntries(localDates: readonly string[]): JournalEntry[] {
  return localDates.map(localDate => buildEntry({ localDate }));
}
