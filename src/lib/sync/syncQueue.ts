import type { LocalDate } from '@fernday/domain';
import { sortBy } from 'es-toolkit/array';
import isEqual from 'fast-deep-equal';

import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { readRecord, writeRecord } from '@/lib/storage/storedRecord';
import { createEmitter } from '@/lib/tasks/emitter';
import { createWriteLock } from '@/lib/tasks/writeLock';
import type { Services } from '@/platform/services';
import type { Unsubscribe } from '@/platform/subscription';

import { createEmptyChange, type PendingChange, pendingChangeSchema } from './pendingChange';

/** The durable store of pending changes, one record a date. */
export interface SyncQueue {
  /** Returns the dates whose records are unreadable and have not been replaced. */
  listCorruptDates(): LocalDate[];
  /** Returns the changes, oldest date first. */
  listChanges(): PendingChange[];
  /** Returns an empty change for a date without a record. */
  getChange(localDate: LocalDate): PendingChange;
  /** Takes effect only once it is stored. Removes the record when nothing is left in it. */
  updateChange(
    localDate: LocalDate,
    update: (change: PendingChange) => PendingChange,
  ): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

export async function openSyncQueue(
  services: Pick<Services, 'logger' | 'storage'>,
  userId: string,
): Promise<SyncQueue> {
  const keyPrefix = getAccountStorageKey(userId, 'outbox', 'queue/');
  const changes = new Map<LocalDate, PendingChange>();
  const corruptDates = new Set<LocalDate>();
  const emitter = createEmitter();
  const lock = createWriteLock();

  function getChange(localDate: LocalDate): PendingChange {
    return changes.get(localDate) ?? createEmptyChange(userId, localDate);
  }

  async function loadChange(localDate: LocalDate): Promise<void> {
    const change = await readRecord(services, keyPrefix + localDate, pendingChangeSchema);
    if (change) {
      changes.set(localDate, change);
    } else {
      corruptDates.add(localDate);
    }
  }

  async function storeChange(change: PendingChange): Promise<void> {
    const { localDate } = change;
    if (isEqual(change, createEmptyChange(userId, localDate))) {
      await services.storage.removeItem(keyPrefix + localDate);
      changes.delete(localDate);
    } else {
      await writeRecord(services, keyPrefix + localDate, change);
      changes.set(localDate, change);
    }
    corruptDates.delete(localDate);
  }

  const storedDates = (await services.storage.getAllKeys())
    .filter(key => key.startsWith(keyPrefix))
    .map(key => key.slice(keyPrefix.length));
  await Promise.all(storedDates.map(loadChange));

  return {
    listCorruptDates: () => [...corruptDates],
    listChanges: () => sortBy([...changes.values()], ['localDate']),
    getChange,
    subscribe: emitter.subscribe,
    close: lock.close,

    updateChange: (localDate, update) =>
      lock.runExclusive(async () => {
        await storeChange(update(getChange(localDate)));
        emitter.emit();
      }),
  };
}
