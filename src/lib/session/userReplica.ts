import { getErrorReason, SECOND_MS, type User, userSchema } from '@fernday/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { readRecord, writeRecord } from '@/lib/storage/storedRecord';
import type { Services } from '@/platform/services';
import type { Unsubscribe } from '@/platform/subscription';

import { applyUserChange, type UserChange, userChangeSchema } from './userChanges';

const RETRY_DELAY_MS = 30 * SECOND_MS;

type ReplicaServices = Pick<Services, 'clock' | 'logger' | 'network' | 'repositories' | 'storage'>;

/** The phone's copy of `users/{userId}`, with a durable queue of changes not yet sent. */
interface UserReplica {
  userStore: StoreApi<User>;
  updateUser(change: UserChange): Promise<void>;
  setServerUser(user: User): Promise<void>;
  close(): void;
}

export function readStoredUser(services: ReplicaServices, userId: string): Promise<User | null> {
  return readRecord(services, getAccountStorageKey(userId, 'cache', 'user'), userSchema);
}

export async function openUserReplica(
  services: ReplicaServices,
  userId: string,
  initialUser: User,
): Promise<UserReplica> {
  const { clock, logger, network, repositories } = services;
  const queueKey = getAccountStorageKey(userId, 'outbox', 'user-changes');
  const queue = (await readRecord(services, queueKey, userChangeSchema.array())) ?? [];
  let serverUser = initialUser;
  let isSending = false;
  let isClosed = false;
  let cancelRetry: Unsubscribe | undefined;
  const userStore = createStore(() => queue.reduce(applyUserChange, serverUser));

  /** Keeps the identity of unchanged fields, so that subscribers can compare by reference. */
  function publishUser(): void {
    const user = queue.reduce(applyUserChange, serverUser);
    userStore.setState(replaceEqualDeep(userStore.getState(), user), true);
  }

  async function setServerUser(user: User): Promise<void> {
    serverUser = user;
    publishUser();
    await writeRecord(services, getAccountStorageKey(userId, 'cache', 'user'), user);
  }

  function sendChange(change: UserChange): Promise<void> {
    return change.kind === 'settings'
      ? repositories.users.updateSettings(userId, change.settings)
      : repositories.users.setDateHidden(userId, change.localDate, change.isHidden);
  }

  /** Returns the server's user after `change`. A refused change is dropped, so it reverts. */
  async function commitChange(change: UserChange): Promise<User> {
    try {
      await sendChange(change);
      return applyUserChange(serverUser, change);
    } catch (error) {
      if (getErrorReason(error) !== 'permission-denied') {
        throw error;
      }
      logger.error(`The server refused a user change of kind "${change.kind}"`, error);
      return serverUser;
    }
  }

  async function drainQueue(): Promise<void> {
    if (isSending || !network.isOnline()) {
      return;
    }
    isSending = true;
    cancelRetry?.();
    try {
      while (queue[0] && !isClosed) {
        const user = await commitChange(queue[0]);
        if (!isClosed) {
          queue.shift();
          await Promise.all([setServerUser(user), writeRecord(services, queueKey, queue)]);
        }
      }
    } catch {
      cancelRetry = clock.setTimer(drainQueue, RETRY_DELAY_MS);
    } finally {
      isSending = false;
    }
  }

  const unsubscribeFromNetwork = network.subscribe(drainQueue);
  void drainQueue();

  return {
    userStore,
    setServerUser,

    async updateUser(change) {
      queue.push(change);
      publishUser();
      await writeRecord(services, queueKey, queue);
      void drainQueue();
    },

    close() {
      isClosed = true;
      cancelRetry?.();
      unsubscribeFromNetwork();
    },
  };
}
