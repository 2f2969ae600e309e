import { getErrorReason, type User, userSchema } from '@fernday/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import {
  readRecord,
  readReplaceableRecord,
  type RecordFormat,
  writeRecord,
} from '@/lib/storage/storedRecord';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createTaskRunner, type Task } from '@/lib/tasks/taskRunner';

import { applyUserChange, type UserChange, userChangeSchema } from './userChanges';

const USER_FORMAT: RecordFormat<User> = { schema: userSchema, migrations: [] };
const QUEUE_FORMAT: RecordFormat<UserChange[]> = {
  schema: userChangeSchema.array(),
  migrations: [],
};

type ReplicaServices = Pick<
  Services,
  'appState' | 'clock' | 'logger' | 'network' | 'repositories' | 'storage'
>;

/** The phone's copy of `users/{userId}`, with a durable queue of changes not yet sent. */
export interface UserReplica {
  userStore: StoreApi<User>;
  updateUser(change: UserChange): Promise<void>;
  setServerUser(user: User): Promise<void>;
  stop(): void;
}

function getUserKey(userId: string): string {
  return getAccountStorageKey(userId, 'cache', 'user');
}

function getQueueKey(userId: string): string {
  return getAccountStorageKey(userId, 'outbox', 'user-changes');
}

export function readStoredUser(services: ReplicaServices, userId: string): Promise<User | null> {
  return readReplaceableRecord(services, getUserKey(userId), USER_FORMAT);
}

export async function readUserChanges(
  services: ReplicaServices,
  userId: string,
): Promise<UserChange[]> {
  return (await readRecord(services, getQueueKey(userId), QUEUE_FORMAT)) ?? [];
}

export function startUserReplica(
  services: ReplicaServices,
  userId: string,
  initialUser: User,
  storedChanges: UserChange[],
): UserReplica {
  const { appState, logger, network, repositories } = services;
  const queue = new Set(storedChanges);
  let serverUser = initialUser;
  const userStore = createStore(() => storedChanges.reduce(applyUserChange, serverUser));
  const runner = createTaskRunner(services, { listTasks, isRetryable: () => true });

  /** Keeps the identity of unchanged fields, so that subscribers can compare by reference. */
  function publishUser(): void {
    const user = [...queue].reduce(applyUserChange, serverUser);
    userStore.setState(replaceEqualDeep(userStore.getState(), user), true);
  }

  function storeQueue(): Promise<void> {
    return writeRecord(services, getQueueKey(userId), QUEUE_FORMAT, [...queue]);
  }

  async function setServerUser(user: User): Promise<void> {
    serverUser = user;
    publishUser();
    await writeRecord(services, getUserKey(userId), USER_FORMAT, user);
  }

  /** Returns the server's user after `change`. A refused change is dropped, so it reverts. */
  async function commitChange(change: UserChange): Promise<User> {
    try {
      await (change.kind === 'settings'
        ? repositories.users.updateSettings(userId, change.settings)
        : repositories.users.setDateHidden(userId, change.localDate, change.isHidden));
      return applyUserChange(serverUser, change);
    } catch (error) {
      if (getErrorReason(error) !== 'permission-denied') {
        throw error;
      }
      logger.error(`The server refused a user change of kind "${change.kind}"`, error);
      return serverUser;
    }
  }

  async function sendChange(change: UserChange, signal: AbortSignal): Promise<void> {
    const user = await commitChange(change);
    // After an abort, the cache can have been cleared. Sending the change again is harmless.
    if (!signal.aborted) {
      queue.delete(change);
      await Promise.all([setServerUser(user), storeQueue()]);
    }
  }

  function listTasks(): Task[] {
    const [oldestChange] = queue;
    return oldestChange && network.isOnline()
      ? [{ id: 'user-change', run: signal => sendChange(oldestChange, signal) }]
      : [];
  }

  runner.reconcileTasks();

  return {
    userStore,
    setServerUser,

    async updateUser(change) {
      // The queue compares by identity, and a caller can pass the same object twice.
      const queuedChange = { ...change };
      queue.add(queuedChange);
      publishUser();
      try {
        await storeQueue();
      } catch (error) {
        queue.delete(queuedChange);
        publishUser();
        throw error;
      }
      runner.retryTasks();
    },

    stop: combineUnsubscribes([
      appState.subscribe(() => runner.retryTasks()),
      network.subscribe(runner.reconcileTasks),
      runner.stop,
    ]),
  };
}
