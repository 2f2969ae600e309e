import { getMonthKey, isUndone, type LocalDate, type Moment, type MonthKey } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';
import { groupBy } from 'es-toolkit/array/groupBy';
import isEqual from 'fast-deep-equal';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { storedMomentListSchema } from '@/lib/storage/storedMoment';
import {
  readReplaceableRecord,
  type RecordFormat,
  serializeRecord,
} from '@/lib/storage/storedRecord';
import { createEmitter } from '@/lib/tasks/emitter';
import { createWriteLock } from '@/lib/tasks/writeLock';
import type { Unsubscribe } from '@/platform/subscription';

import {
  indexMonth,
  INITIAL_REPLICA_INDEX,
  REPLICA_INDEX_FORMAT,
  type ReplicaIndex,
  rewindRestoreCursor,
} from './replicaIndex';

const MONTH_FORMAT: RecordFormat<readonly Moment[]> = {
  schema: storedMomentListSchema,
  migrations: [],
};

export interface MomentChange {
  localDate: LocalDate;
  before: Moment | null;
  after: Moment | null;
}

/**
 * The phone's copy of the server's moments, one record a month. It holds only what the server sent,
 * and treats an undone moment that arrives late as deleted.
 */
export interface Replica {
  getIndex(): ReplicaIndex;
  /** Returns the moments of each loaded month, oldest first. */
  getLoadedMonths(): ReadonlyMap<MonthKey, readonly Moment[]>;
  /** Also returns null when the month is not loaded. */
  getMoment(localDate: LocalDate): Moment | null;
  loadMonths(monthKeys: readonly MonthKey[]): Promise<void>;
  /** Stores each of `moments` that is not older than its stored copy, atomically with the index. */
  mergeMoments(
    moments: Moment[],
    updateIndex?: (index: ReplicaIndex) => ReplicaIndex,
  ): Promise<void>;
  updateMoment(
    localDate: LocalDate,
    update: (storedMoment: Moment | null) => Moment | null,
  ): Promise<void>;
  /** Removes the undone moments of `monthKeys`, and those months from `undoneMonthKeys`. */
  removeUndoneMoments(monthKeys: readonly MonthKey[]): Promise<void>;
  /** Also calls `listener`, with no changes, when a month is loaded or the index changes. */
  subscribe(listener: (changes: MomentChange[]) => void): Unsubscribe;
  close(): Promise<void>;
}

export async function openReplica(
  services: Pick<Services, 'logger' | 'storage'>,
  userId: string,
): Promise<Replica> {
  const getKey = (name: string): string => getAccountStorageKey(userId, 'cache', `history/${name}`);
  const months = new Map<MonthKey, readonly Moment[]>();
  const dirtyMonthKeys = new Set<MonthKey>();
  const emitter = createEmitter<MomentChange[]>();
  const lock = createWriteLock();
  let index =
    (await readReplaceableRecord(services, getKey('index'), REPLICA_INDEX_FORMAT)) ??
    INITIAL_REPLICA_INDEX;

  function getMoment(localDate: LocalDate): Moment | null {
    const moments = months.get(getMonthKey(localDate));
    return moments?.find(moment => moment.localDate === localDate) ?? null;
  }

  async function loadMonth(monthKey: MonthKey): Promise<void> {
    const isStored = monthKey in index.momentCountsByMonth;
    const moments = isStored
      ? await readReplaceableRecord(services, getKey(monthKey), MONTH_FORMAT)
      : [];
    // A concurrent load can finish first, and its month can have changed since.
    if (!months.has(monthKey)) {
      months.set(monthKey, moments ?? []);
      index = moments ? index : rewindRestoreCursor(index, monthKey);
    }
  }

  async function loadMonths(monthKeys: readonly MonthKey[]): Promise<void> {
    const missingMonthKeys = [...new Set(monthKeys)].filter(monthKey => !months.has(monthKey));
    if (missingMonthKeys.length > 0) {
      await Promise.all(missingMonthKeys.map(loadMonth));
      emitter.emit([]);
    }
  }

  function applyMonthChanges(monthKey: MonthKey, changes: MomentChange[]): void {
    const momentsByDate = new Map<LocalDate, Moment | null>();
    months.get(monthKey)?.forEach(moment => momentsByDate.set(moment.localDate, moment));
    changes.forEach(({ localDate, after }) => momentsByDate.set(localDate, after));
    const sortedDates = [...momentsByDate.keys()].sort();
    months.set(monthKey, compact(sortedDates.map(localDate => momentsByDate.get(localDate))));
    dirtyMonthKeys.add(monthKey);
  }

  /** A failed write only delays storage: the months stay dirty and the stored cursors stay behind. */
  async function writeDirtyRecords(): Promise<void> {
    const records = { [getKey('index')]: serializeRecord(REPLICA_INDEX_FORMAT, index) };
    for (const monthKey of dirtyMonthKeys) {
      records[getKey(monthKey)] = serializeRecord(MONTH_FORMAT, months.get(monthKey) ?? []);
    }
    try {
      await services.storage.setMany(records);
      dirtyMonthKeys.clear();
    } catch (error) {
      services.logger.warn('Writing the replica failed', error);
    }
  }

  function omitUndoneMoment(change: MomentChange): MomentChange {
    return change.after && isUndone(change.after, index.undoTimes)
      ? { ...change, after: null }
      : change;
  }

  async function commitChanges(changes: MomentChange[], nextIndex: ReplicaIndex): Promise<void> {
    const effectiveChanges = changes
      .map(omitUndoneMoment)
      .filter(({ before, after }) => !isEqual(before, after));
    if (effectiveChanges.length === 0 && isEqual(nextIndex, index)) {
      return;
    }
    const changesByMonth = groupBy(effectiveChanges, change => getMonthKey(change.localDate));
    for (const [monthKey, monthChanges] of Object.entries(changesByMonth)) {
      applyMonthChanges(monthKey, monthChanges);
    }
    index = nextIndex;
    for (const monthKey of dirtyMonthKeys) {
      index = indexMonth(index, monthKey, months.get(monthKey) ?? []);
    }
    emitter.emit(effectiveChanges);
    await writeDirtyRecords();
  }

  return {
    getIndex: () => index,
    getLoadedMonths: () => months,
    getMoment,
    loadMonths,
    subscribe: emitter.subscribe,
    close: lock.close,

    mergeMoments: (moments, updateIndex) =>
      lock.runExclusive(async () => {
        await loadMonths(moments.map(moment => getMonthKey(moment.localDate)));
        const changes = moments
          .map(after => ({ localDate: after.localDate, before: getMoment(after.localDate), after }))
          .filter(({ before, after }) => !before || before.updatedAt <= after.updatedAt);
        await commitChanges(changes, updateIndex?.(index) ?? index);
      }),

    updateMoment: (localDate, update) =>
      lock.runExclusive(async () => {
        await loadMonths([getMonthKey(localDate)]);
        const before = getMoment(localDate);
        await commitChanges([{ localDate, before, after: update(before) }], index);
      }),

    removeUndoneMoments: monthKeys =>
      lock.runExclusive(async () => {
        await loadMonths(monthKeys);
        const changes = monthKeys
          .flatMap(monthKey => months.get(monthKey) ?? [])
          .filter(moment => isUndone(moment, index.undoTimes))
          .map(before => ({ localDate: before.localDate, before, after: null }));
        // A corrupt month loads as empty, and has no change that would correct its count.
        monthKeys.forEach(monthKey => dirtyMonthKeys.add(monthKey));
        const undoneMonthKeys = difference(index.undoneMonthKeys, monthKeys);
        await commitChanges(changes, { ...index, undoneMonthKeys });
      }),
  };
}
