import { getJoinDate, getMonthKey, type LocalDate } from '@fernday/domain';

import type { ImportContext } from './importContext';
import type { ImportReview } from './importTypes';
import type { SkippedEntry, SkipReason, SourceContents, SourceDay } from './sources/sourceTypes';

/** Returns the dates before `joinDate` that have a moment on this phone. */
async function loadOccupiedDates(
  { journal }: ImportContext,
  joinDate: LocalDate,
): Promise<Set<LocalDate>> {
  const monthKeys = journal.store
    .getState()
    .summary.monthKeys.filter(monthKey => monthKey <= getMonthKey(joinDate));
  const dates = new Set<LocalDate>();
  // One month at a time, so that each is parsed and published in its own task.
  for (const monthKey of monthKeys) {
    await journal.loadMonths([monthKey]);
    journal.store.getState().months[monthKey]?.forEach(entry => dates.add(entry.localDate));
  }
  return dates;
}

/** Leaves out the days of `contents` that the server would refuse. */
export async function buildReview(
  context: ImportContext,
  contents: SourceContents,
  choices: ImportReview['choices'],
): Promise<ImportReview> {
  const joinDate = getJoinDate(context.userStore.getState());
  const occupiedDates = await loadOccupiedDates(context, joinDate);
  const days: SourceDay[] = [];
  const skippedEntries: SkippedEntry[] = [...contents.skippedEntries];

  function skipDay({ localDate, candidates }: SourceDay, reason: SkipReason): void {
    const location = candidates[0]?.location;
    skippedEntries.push({ path: location?.entryPath ?? localDate, localDate, reason });
  }

  for (const day of contents.days) {
    if (day.localDate >= joinDate) {
      skipDay(day, 'not-before-joining');
    } else if (occupiedDates.has(day.localDate)) {
      skipDay(day, 'has-moment');
    } else {
      days.push(day);
    }
  }
  return { days, choices, skippedEntries };
}
