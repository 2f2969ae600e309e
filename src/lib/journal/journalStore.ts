import {
  getEffectiveVisibility,
  getMonthKey,
  isSealed,
  type LocalDate,
  type Moment,
  type MonthKey,
} from '@fernday/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { compact } from 'es-toolkit/array/compact';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sum } from 'es-toolkit/math/sum';
import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  DayRetainedContent,
  DayUnsavedContent,
  JournalEntry,
  JournalState,
  JournalSummary,
  PendingDay,
} from './journalTypes';
import { applyPendingChange } from './outbox/applyPendingChange';
import { settleFutureCapture } from './outbox/futureCapture';
import { hasUnsentEdits } from './outbox/pendingChange';
import type { PendingChange } from './outbox/pendingChangeFormat';
import { describePendingChange } from './pendingDay';
import type { ReplicaSync } from './replica/replicaSync';
import type { SyncEngine } from './sync/startSyncEngine';
import type { SyncContext } from './sync/syncContext';
import { getActualAudience, getAudienceStatus } from './sync/syncStatus';

type Months = JournalState['months'];
type Statuses = Pick<JournalEntry, 'syncStatus' | 'audienceStatus'>;

const SAVED_STATUSES: Statuses = {
  syncStatus: { kind: 'saved' },
  audienceStatus: { kind: 'confirmed' },
};

/** What screens show for a date that has a record in the outbox. */
interface OutboxDay {
  localDate: LocalDate;
  /**
   * Replaces the replica's moment for `localDate` in the state. Null when the date has no moment.
   */
  entry: JournalEntry | null;
  pendingDay: PendingDay | null;
  unsavedContents: DayUnsavedContent[];
  retainedContent: DayRetainedContent | null;
}

/** How an outbox record changes the number of entries in its month: by -1, 0 or 1. */
interface CountChange {
  monthKey: MonthKey;
  difference: number;
}

interface CountInputs {
  momentCountsByMonth: Record<MonthKey, number>;
  countChanges: CountChange[];
}

function createEntry(moment: Moment, statuses: Statuses): JournalEntry {
  // The server removes the tags of a private moment shortly after the change itself.
  const taggedUserIds = moment.visibility === 'private' ? [] : moment.taggedUserIds;
  return { ...moment, ...statuses, taggedUserIds };
}

function mergeEntries(moments: readonly Moment[], days: OutboxDay[]): JournalEntry[] {
  const savedEntries = differenceBy(moments, days, ({ localDate }) => localDate).map(moment =>
    createEntry(moment, SAVED_STATUSES),
  );
  return sortBy([...savedEntries, ...compact(days.map(day => day.entry))], ['localDate']);
}

function countEntries({
  momentCountsByMonth,
  countChanges,
}: CountInputs): Pick<JournalSummary, 'entryCount' | 'entryCountsByMonth' | 'monthKeys'> {
  const entryCountsByMonth = { ...momentCountsByMonth };
  for (const { monthKey, difference } of countChanges) {
    entryCountsByMonth[monthKey] = (entryCountsByMonth[monthKey] ?? 0) + difference;
  }
  return {
    entryCount: sum(Object.values(entryCountsByMonth)),
    entryCountsByMonth,
    monthKeys: Object.keys(entryCountsByMonth)
      .filter(monthKey => entryCountsByMonth[monthKey] !== 0)
      .sort(),
  };
}

/** Returns null when `localDate` has no moment, or undefined until its month is loaded. */
export function selectEntry(
  { months }: JournalState,
  localDate: LocalDate,
): JournalEntry | null | undefined {
  const entries = months[getMonthKey(localDate)];
  return entries && (entries.find(entry => entry.localDate === localDate) ?? null);
}

/** Derives the state that screens read from the replica and the outbox, and notifies on a change. */
export function createJournalStore(
  { outbox, replica, services }: SyncContext,
  engine: SyncEngine,
  replicaSync: ReplicaSync,
): StoreApi<JournalState> {
  /** The replica's moments behind each month of the state that has no outbox record. */
  const savedMonths = new Map<MonthKey, readonly Moment[]>();
  let previousCountInputs: CountInputs | undefined;

  function createOutboxDay(storedChange: PendingChange): OutboxDay {
    const now = services.clock.now();
    const { localDate } = storedChange;
    const storedMoment = replica.getMoment(localDate);
    // A capture with a future date leaves the calendar at once, before the server has confirmed it.
    const change = settleFutureCapture(storedChange, storedMoment, now);
    const moment = applyPendingChange(storedMoment, change);
    const isEditable = moment !== null && !isSealed(moment, now);
    const statuses = {
      syncStatus: engine.getStatus(change),
      audienceStatus: getAudienceStatus(change, storedMoment, now),
    };
    return {
      localDate,
      entry: moment && createEntry(moment, statuses),
      pendingDay: hasUnsentEdits(change)
        ? {
            localDate,
            storedVisibility: storedMoment
              ? getActualAudience(getEffectiveVisibility(storedMoment, now), change, storedMoment)
              : 'private',
            isNoticeDismissed: change.capture?.isNoticeDismissed ?? false,
            ...describePendingChange(change, storedMoment),
            ...statuses,
          }
        : null,
      unsavedContents: change.unsavedContents
        .filter(content => isEditable || content.reason !== 'retaken')
        .map(content => ({
          ...content,
          localDate,
          canBeChosen: isEditable && content.alternative !== null,
          canBeShortened: isEditable && content.reason === 'note-too-long',
        })),
      retainedContent:
        change.retainedContent && moment?.visibility === 'private'
          ? { ...change.retainedContent, localDate }
          : null,
    };
  }

  /** Rebuilds only the months that can differ from `previousMonths`, however many are loaded. */
  function updateMonths(previousMonths: Months, days: OutboxDay[]): Months {
    const daysByMonth = groupBy(days, day => getMonthKey(day.localDate));
    const rebuiltMonths: Record<MonthKey, JournalEntry[]> = {};
    replica.getLoadedMonths().forEach((moments, monthKey) => {
      const monthDays = daysByMonth[monthKey];
      if (monthDays) {
        rebuiltMonths[monthKey] = mergeEntries(moments, monthDays);
        savedMonths.delete(monthKey);
      } else if (savedMonths.get(monthKey) !== moments) {
        rebuiltMonths[monthKey] = moments.map(moment => createEntry(moment, SAVED_STATUSES));
        savedMonths.set(monthKey, moments);
      }
    });
    const hasRebuiltMonths = Object.keys(rebuiltMonths).length > 0;
    return hasRebuiltMonths ? { ...previousMonths, ...rebuiltMonths } : previousMonths;
  }

  function listCountChanges(days: OutboxDay[]): CountChange[] {
    return days.map(({ localDate, entry }) => ({
      monthKey: getMonthKey(localDate),
      difference: (entry ? 1 : 0) - (replica.getMoment(localDate) ? 1 : 0),
    }));
  }

  /** Counts again only when a count can have changed, because ten years have 121 months to sort. */
  function createSummary(days: OutboxDay[], previousSummary?: JournalSummary): JournalSummary {
    const { momentCountsByMonth, restoreCursor } = replica.getIndex();
    const countInputs = { momentCountsByMonth, countChanges: listCountChanges(days) };
    const isUnchanged = previousSummary && isEqual(countInputs, previousCountInputs);
    previousCountInputs = countInputs;
    return {
      ...(isUnchanged ? previousSummary : countEntries(countInputs)),
      restoreCursor,
      restoreError: replicaSync.getRestoreError(),
    };
  }

  function createState(previousState?: JournalState): JournalState {
    const days = outbox.listChanges().map(createOutboxDay);
    return {
      months: updateMonths(previousState?.months ?? {}, days),
      summary: createSummary(days, previousState?.summary),
      pendingDays: compact(days.map(day => day.pendingDay)),
      unsavedContents: days.flatMap(day => day.unsavedContents),
      retainedContents: compact(days.map(day => day.retainedContent)),
      hasPendingSteps: engine.hasPendingSteps(),
    };
  }

  const store = createStore(() => createState());
  const refreshState = (): void =>
    store.setState(state => replaceEqualDeep(state, createState(state)), true);
  engine.subscribe(refreshState);
  replicaSync.subscribe(refreshState);
  return store;
}
