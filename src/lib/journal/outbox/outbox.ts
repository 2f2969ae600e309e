import type { LocalDate } from '@fernday/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import isEqual from 'fast-deep-equal';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { parseRecord, writeRecord } from '@/lib/storage/storedRecord';
import { createEmitter } from '@/lib/tasks/emitter';
import { createWriteLock } from '@/lib/tasks/writeLock';
import type { Unsubscribe } from '@/platform/subscription';

import type { OutboxFiles } from './outboxFiles';
import { createEmptyChange, isEmptyChange } from './pendingChange';
import { PENDING_CHANGE_FORMAT, type PendingChange } from './pendingChangeFormat';
import { addUnsavedContent } from './unsavedContent';

/** The durable store of pending changes, with one record for each date. */
export interface Outbox {
  /** Returns the changes, oldest date first. */
  listChanges(): PendingChange[];
  /** Returns an empty change when `localDate` has no record. */
  getChange(localDate: LocalDate): PendingChange;
  /** Stores the result of `update`, then publishes it. Removes the record when it is empty. */
  updateChange(
    localDate: LocalDate,
    update: (change: PendingChange) => PendingChange,
  ): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

export async function openOutbox(
  services: Pick<Services, 'clock' | 'logger' | 'storage'>,
  userId: string,
  files: OutboxFiles,
): Promise<Outbox> {
  const { clock, logger, storage } = services;
  const keyPrefix = getAccountStorageKey(userId, 'outbox', 'queue/');
  const changes = new Map<LocalDate, PendingChange>();
  const emitter = createEmitter();
  const lock = createWriteLock();

  function getChange(localDate: LocalDate): PendingChange {
    return changes.get(localDate) ?? createEmptyChange(userId, localDate);
  }

  /**
   * Keeps `rawRecord` and the captures of `localDate` as unsaved content. The record can have held
   * a deletion or a narrowing, so the moment becomes private.
   */
  async function recoverChange(localDate: LocalDate, rawRecord: string): Promise<PendingChange> {
    const foundMedia = await files.findMedia(localDate);
    let change: PendingChange = {
      ...createEmptyChange(userId, localDate),
      narrowing: { visibility: 'private', chosenAt: clock.now().getTime() },
    };
    for (const media of foundMedia.length > 0 ? foundMedia : [null]) {
      change = addUnsavedContent(change, { reason: 'unreadable-record', media, rawRecord });
    }
    return change;
  }

  async function loadChange(localDate: LocalDate): Promise<void> {
    const json = (await storage.getItem(keyPrefix + localDate)) ?? '';
    try {
      changes.set(localDate, parseRecord(PENDING_CHANGE_FORMAT, json));
    } catch (error) {
      logger.warn(`The outbox record of localDate ${localDate} is unreadable`, error);
      changes.set(localDate, await recoverChange(localDate, json));
    }
  }

  async function storeChange(change: PendingChange): Promise<void> {
    const { localDate } = change;
    if (isEmptyChange(change)) {
      await storage.removeItem(keyPrefix + localDate);
      changes.delete(localDate);
    } else {
      await writeRecord(services, keyPrefix + localDate, PENDING_CHANGE_FORMAT, change);
      changes.set(localDate, change);
    }
  }

  const storedDates = (await storage.getAllKeys())
    .filter(key => key.startsWith(keyPrefix))
    .map(key => key.slice(keyPrefix.length));
  await Promise.all(storedDates.map(loadChange));

  return {
    listChanges: () => sortBy([...changes.values()], ['localDate']),
    getChange,
    subscribe: emitter.subscribe,
    close: lock.close,

    updateChange: (localDate, update) =>
      lock.runExclusive(async () => {
        const change = getChange(localDate);
        const nextChange = update(change);
        if (!isEqual(nextChange, change)) {
          await storeChange(nextChange);
          emitter.emit();
        }
      }),
  };
}
