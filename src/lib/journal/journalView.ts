import { getMonthKey, type LocalDate, type Moment, type MonthKey } from '@fernday/domain';
import { sortBy } from 'es-toolkit/array';
import isEqual from 'fast-deep-equal';

import type { HistorySync } from '@/lib/storedHistory/startHistorySync';
import { applyPendingChange } from '@/lib/sync/applyPendingChange';
import { hasUnsyncedEdits } from '@/lib/sync/pendingChange';
import type { SyncEngine } from '@/lib/sync/startSyncEngine';
import type { SyncContext } from '@/lib/sync/syncContext';
import { createEmitter } from '@/lib/tasks/emitter';

import type {
  Journal,
  JournalEntry,
  JournalSummary,
  RejectedContent,
  SyncStatus,
} from './journalTypes';

export type JournalView = Pick<
  Journal,
  'subscribe' | 'getSummary' | 'getMonth' | 'getEntry' | 'getUnsyncedDates' | 'getRejectedContents'
>;

/** What the queue shows in place of a date's stored moment. A null entry is a deletion. */
interface Override {
  localDate: LocalDate;
  entry: JournalEntry | null;
}

interface MonthView {
  moments: readonly Moment[];
  overrides: Override[];
  entries: JournalEntry[];
}

/** Preserves object identity, so that React skips whatever has not changed. */
function reuseIfEqual<Value>(previousValue: Value | undefined, value: Value): Value {
  return previousValue !== undefined && isEqual(previousValue, value) ? previousValue : value;
}

function toEntry(moment: Moment, syncStatus: SyncStatus): JournalEntry {
  // The server removes the tags of a private moment shortly after the change itself.
  const taggedUserIds = moment.visibility === 'private' ? [] : moment.taggedUserIds;
  return { ...moment, taggedUserIds, syncStatus };
}

function mergeEntries(
  moments: readonly Moment[],
  overrides: Override[],
  previousEntries: JournalEntry[] = [],
): JournalEntry[] {
  const previousEntriesByDate = new Map(previousEntries.map(entry => [entry.localDate, entry]));
  const entries = moments
    .filter(moment => !overrides.some(override => override.localDate === moment.localDate))
    .map(moment => toEntry(moment, { kind: 'saved' }))
    .concat(overrides.flatMap(override => override.entry ?? []))
    .map(entry => reuseIfEqual(previousEntriesByDate.get(entry.localDate), entry));
  return reuseIfEqual(previousEntries, sortBy(entries, ['localDate']));
}

/** Merges stored history with the queue into the values that screens read. */
export function createJournalView(
  { history, queue }: SyncContext,
  engine: SyncEngine,
  historySync: HistorySync,
): JournalView {
  const monthViews = new Map<MonthKey, MonthView>();
  const emitter = createEmitter();
  let overrides = listOverrides();
  let summary = createSummary();
  let unsyncedDates = listUnsyncedDates();
  let rejectedContents = listRejectedContents();

  function listOverrides(): Override[] {
    return queue.listChanges().map(change => {
      const moment = applyPendingChange(history.getMoment(change.localDate), change);
      const entry = moment && toEntry(moment, engine.getStatus(change));
      return { localDate: change.localDate, entry };
    });
  }

  function createSummary(): JournalSummary {
    const { momentCountsByMonth, restoreCursor } = history.getIndex();
    const entryCounts = { ...momentCountsByMonth };
    for (const { localDate, entry } of overrides) {
      const monthKey = getMonthKey(localDate);
      const difference = (entry ? 1 : 0) - (history.getMoment(localDate) ? 1 : 0);
      entryCounts[monthKey] = (entryCounts[monthKey] ?? 0) + difference;
    }
    return {
      monthKeys: Object.keys(entryCounts)
        .filter(monthKey => entryCounts[monthKey] !== 0)
        .sort(),
      entryCount: Object.values(entryCounts).reduce((sum, count) => sum + count, 0),
      isRestoring: restoreCursor !== null,
      restoreError: historySync.getRestoreError(),
    };
  }

  function listUnsyncedDates(): LocalDate[] {
    const changes = queue.listChanges().filter(hasUnsyncedEdits);
    return changes.map(change => change.localDate);
  }

  /** Another phone's capture is kept before it is overwritten, and shown only once it has been. */
  function listRejectedContents(): RejectedContent[] {
    return queue
      .listChanges()
      .flatMap(({ localDate, rejections }) =>
        rejections
          .filter(
            ({ media }) => !media || media.mediaKey !== history.getMoment(localDate)?.mediaKey,
          )
          .map(rejection => ({ ...rejection, localDate })),
      );
  }

  function getMonth(monthKey: MonthKey): JournalEntry[] | undefined {
    const moments = history.getMonth(monthKey);
    if (!moments) {
      return undefined;
    }
    const monthOverrides = overrides.filter(({ localDate }) => getMonthKey(localDate) === monthKey);
    const view = monthViews.get(monthKey);
    if (view?.moments === moments && isEqual(view.overrides, monthOverrides)) {
      return view.entries;
    }
    const entries = mergeEntries(moments, monthOverrides, view?.entries);
    monthViews.set(monthKey, { moments, overrides: monthOverrides, entries });
    return entries;
  }

  function refreshView(): void {
    overrides = reuseIfEqual(overrides, listOverrides());
    summary = reuseIfEqual(summary, createSummary());
    unsyncedDates = reuseIfEqual(unsyncedDates, listUnsyncedDates());
    rejectedContents = reuseIfEqual(rejectedContents, listRejectedContents());
    emitter.emit();
  }

  engine.subscribe(refreshView);
  historySync.subscribe(refreshView);

  return {
    subscribe: emitter.subscribe,
    getSummary: () => summary,
    getUnsyncedDates: () => unsyncedDates,
    getRejectedContents: () => rejectedContents,
    getMonth,

    getEntry(localDate) {
      const entries = getMonth(getMonthKey(localDate));
      return entries && (entries.find(entry => entry.localDate === localDate) ?? null);
    },
  };
}
