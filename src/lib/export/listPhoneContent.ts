import type { LocalDate, ReadyExportJob } from '@fernday/domain';

import type { DayUnsavedContent, Journal, JournalEntry } from '@/lib/journal/journalTypes';

export interface PhoneContent {
  /** Entries that the archive may lack, or may have in another version. */
  entries: JournalEntry[];
  unsavedContents: DayUnsavedContent[];
}

/** A date belongs to the first volume that does not end before it, or else to the last volume. */
function getVolumeIndex({ volumes }: ReadyExportJob, localDate: LocalDate): number {
  const index = volumes.findIndex(({ dateRange }) => dateRange && localDate <= dateRange.last);
  return index === -1 ? volumes.length - 1 : index;
}

/** Lists the content of one volume that the server may not have had when `job` was created. */
export async function listPhoneContent(
  journal: Journal,
  job: ReadyExportJob,
  volumeIndex: number,
): Promise<PhoneContent> {
  const { monthKeys } = journal.store.getState().summary;
  await journal.loadMonths(monthKeys);
  const { months, pendingDays, unsavedContents } = journal.store.getState();
  const pendingDates = new Set(pendingDays.map(day => day.localDate));
  const isInVolume = ({ localDate }: { localDate: LocalDate }): boolean =>
    getVolumeIndex(job, localDate) === volumeIndex;

  return {
    entries: monthKeys
      .flatMap(monthKey => months[monthKey] ?? [])
      .filter(entry => pendingDates.has(entry.localDate) || entry.updatedAt >= job.createdAt)
      .filter(isInVolume),
    // The user chose to replace a retaken capture, so it is not part of the journal.
    unsavedContents: unsavedContents
      .filter(isInVolume)
      .filter(({ reason }) => reason !== 'retaken'),
  };
}
