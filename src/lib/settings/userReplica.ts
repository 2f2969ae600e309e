import { getErrorReason, type User } from '@fernday/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { parseRecord, readReplaceableRecord, writeRecord } from '@/lib/storage/storedRecord';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createTaskRunner, type Task } from '@/lib/tasks/taskRunner';
import { createWriteLock } from '@/lib/tasks/writeLock';

import {
  type ChangeQueue,
  QUEUE_FORMAT,
  type QueuedChange,
  UNKNOWN_CHOICE_TIME,
  USER_FORMAT,
  type UserChange,
} from './settingsFormats';
import { applyUserChange, getChangedFields, getChoiceTime } from './userChanges';

const EMPTY_QUEUE: ChangeQueue = { changes: [], refusedChanges: [], unreadableRecords: [] };

/** Replaces an unreadable record, which can have set `defaultVisibility` to private. */
const PRIVATE_DEFAULT_CHANGE: QueuedChange = {
  kind: 'settings',
  settings: { defaultVisibility: 'private' },
  chosenAt: UNKNOWN_CHOICE_TIME,
};

type ReplicaServices = Pick<
  Services,
  'appState' | 'clock' | 'logger' | 'network' | 'repositories' | 'storage'
>;

export interface SettingsStatus {
  /** True while the server has not answered a change. */
  hasPendingChanges: boolean;
  refusedChanges: readonly UserChange[];
  hasUnreadableRecord: boolean;
}

/** The progress of the user's changes of settings and hidden dates. */
export interface SettingsSync {
  statusStore: StoreApi<SettingsStatus>;
  /** Resolves when every change that can be sent now has been answered, or after `timeoutMs`. */
  drainChanges(timeoutMs: number): Promise<void>;
  /** Clears `refusedChanges` and `hasUnreadableRecord`. */
  dismissFailures(): Promise<void>;
}

/** The phone's copy of `users/{userId}`, with a durable queue of changes not yet sent. */
interface UserReplica extends SettingsSync {
  userStore: StoreApi<User>;
  updateUser(change: UserChange): Promise<void>;
  setServerUser(user: User): Promise<void>;
  /** Stops sending. Resolves when no further write to storage can happen. */
  close(): Promise<void>;
}

function getUserKey(userId: string): string {
  return getAccountStorageKey(userId, 'cache', 'user');
}

function getQueueKey(userId: string): string {
  return getAccountStorageKey(userId, 'outbox', 'user-changes');
}

function getStatus({ changes, refusedChanges, unreadableRecords }: ChangeQueue): SettingsStatus {
  return {
    hasPendingChanges: changes.length > 0,
    refusedChanges,
    hasUnreadableRecord: unreadableRecords.some(record => !record.isNoticeDismissed),
  };
}

export function readStoredUser(services: ReplicaServices, userId: string): Promise<User | null> {
  return readReplaceableRecord(services, getUserKey(userId), USER_FORMAT);
}

/** Rejects when storage fails. A record that cannot be parsed is kept in `unreadableRecords`. */
export async function readUserChanges(
  { logger, storage }: ReplicaServices,
  userId: string,
): Promise<ChangeQueue> {
  const rawRecord = await storage.getItem(getQueueKey(userId));
  if (rawRecord === null) {
    return EMPTY_QUEUE;
  }
  try {
    return parseRecord(QUEUE_FORMAT, rawRecord);
  } catch (error) {
    logger.warn(`The queued changes of user ${userId} are unreadable`, error);
    return {
      changes: [PRIVATE_DEFAULT_CHANGE],
      refusedChanges: [],
      unreadableRecords: [{ rawRecord, isNoticeDismissed: false }],
    };
  }
}

export function startUserReplica(
  services: ReplicaServices,
  userId: string,
  initialUser: User,
  initialQueue: ChangeQueue,
): UserReplica {
  const { appState, clock, logger, network, repositories } = services;
  let serverUser = initialUser;
  let queue = initialQueue;
  const getLocalUser = (): User => queue.changes.reduce(applyUserChange, serverUser);
  const userStore = createStore(getLocalUser);
  const statusStore = createStore(() => getStatus(queue));
  const writeLock = createWriteLock();
  const runner = createTaskRunner(services, { listTasks, isRetryable: () => true });

  /** Keeps the identity of unchanged fields, so that subscribers can compare by reference. */
  function publishState(): void {
    userStore.setState(user => replaceEqualDeep(user, getLocalUser()), true);
    statusStore.setState(status => replaceEqualDeep(status, getStatus(queue)), true);
  }

  /** Stores the queue with the result of `getFields`, and publishes it only after that. */
  function updateQueue(getFields: () => Partial<ChangeQueue>): Promise<void> {
    return writeLock.runExclusive(async () => {
      const nextQueue = { ...queue, ...getFields() };
      await writeRecord(services, getQueueKey(userId), QUEUE_FORMAT, nextQueue);
      queue = nextQueue;
      publishState();
    });
  }

  function setServerUser(user: User): Promise<void> {
    serverUser = user;
    publishState();
    return writeLock.runExclusive(() =>
      writeRecord(services, getUserKey(userId), USER_FORMAT, user),
    );
  }

  /**
   * Also rejects when the cached user cannot be written. `change` must then stay in the outbox, or
   * an offline restart would show the value that it replaced.
   */
  async function commitChange(change: QueuedChange): Promise<void> {
    const userBeforeRequest = serverUser;
    const committedUser = await repositories.users.updateUser(userId, user =>
      getChangedFields(user, change),
    );
    // A user that the listener reported during the request can be newer than `committedUser`.
    await setServerUser(
      serverUser === userBeforeRequest ? committedUser : applyUserChange(serverUser, change),
    );
  }

  async function sendOldestChange(change: QueuedChange): Promise<void> {
    try {
      await commitChange(change);
      await updateQueue(() => ({ changes: queue.changes.slice(1) }));
    } catch (error) {
      if (getErrorReason(error) !== 'permission-denied') {
        throw error;
      }
      logger.warn(`The server refused a user change of kind "${change.kind}"`, error);
      await updateQueue(() => ({
        changes: queue.changes.slice(1),
        refusedChanges: [...queue.refusedChanges, change],
      }));
    }
  }

  function listTasks(): Task[] {
    const [oldestChange] = queue.changes;
    return oldestChange && network.isOnline()
      ? [{ id: 'user-change', run: () => sendOldestChange(oldestChange) }]
      : [];
  }

  const stopSending = combineUnsubscribes([
    appState.subscribe(() => runner.retryTasks()),
    network.subscribe(runner.reconcileTasks),
    runner.stop,
  ]);
  runner.reconcileTasks();

  return {
    userStore,
    statusStore,
    setServerUser,
    drainChanges: runner.drainTasks,

    async updateUser(change) {
      await updateQueue(() => {
        const chosenAt = getChoiceTime(getLocalUser(), change, clock.now());
        return { changes: [...queue.changes, { ...change, chosenAt }] };
      });
      runner.retryTasks();
    },

    dismissFailures: () =>
      updateQueue(() => ({
        refusedChanges: [],
        unreadableRecords: queue.unreadableRecords.map(record => ({
          ...record,
          isNoticeDismissed: true,
        })),
      })),

    close() {
      stopSending();
      return writeLock.close();
    },
  };
}
