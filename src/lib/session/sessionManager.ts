import type { User } from '@fernday/domain';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { removeDeviceToken } from '@/lib/push/deviceToken';
import { clearAccountStorage } from '@/lib/storage/accountStorage';
import { clearWidget } from '@/lib/widget/clearWidget';
import type { Services } from '@/platform/services';
import { getShareDirectory } from '@/platform/shareDirectory';
import type { Unsubscribe } from '@/platform/subscription';

import { readActiveUserId, writeActiveUserId } from './activeUserId';
import { openSession, type SessionHandle } from './openSession';
import type { SessionState } from './sessionTypes';
import { readStoredUser } from './userReplica';
import { watchUser } from './watchUser';

export interface SessionManager {
  stateStore: StoreApi<SessionState>;
  /** Restores the stored account and follows sign-in and sign-out until the result is called. */
  start(): Unsubscribe;
  /** Clears the account's caches. Its pending uploads stay and resume when it signs in again. */
  signOut(): Promise<void>;
  /** Signs out and removes everything of the account from the phone, pending uploads included. */
  eraseAccount(): Promise<void>;
}

interface Account {
  userId: string;
  /** Null until the user's document is known. */
  handle: SessionHandle | null;
  stopWatching: Unsubscribe;
}

export function createSessionManager(services: Services): SessionManager {
  const { fileSystem, logger, notifications, repositories } = services;
  const stateStore = createStore<SessionState>(() => ({ status: 'restoring' }));
  const runExclusively = pLimit(1);
  let account: Account | null = null;

  function setState(state: SessionState): void {
    stateStore.setState(state, true);
  }

  function enqueueTransition(transition: () => Promise<void>): void {
    runExclusively(transition).catch(error => logger.error('A session transition failed', error));
  }

  async function activateSession(target: Account, user: User): Promise<SessionHandle> {
    target.handle = await openSession(services, target.userId, user);
    setState({ status: 'active', session: target.handle.session });
    return target.handle;
  }

  async function applyServerUser(userId: string, user: User | null): Promise<void> {
    if (account?.userId !== userId) {
      return;
    }
    if (user) {
      const handle = account.handle ?? (await activateSession(account, user));
      await handle.setServerUser(user);
    } else if (account.handle) {
      // The document existed before, so the account has been deleted, possibly on another phone.
      await eraseAccount();
    } else {
      setState({ status: 'needs-profile', userId });
    }
  }

  async function enterAccount(userId: string): Promise<void> {
    const stopWatching = watchUser(services, userId, user =>
      enqueueTransition(() => applyServerUser(userId, user)),
    );
    account = { userId, handle: null, stopWatching };
    const storedUser = await readStoredUser(services, userId);
    if (storedUser) {
      await activateSession(account, storedUser);
    } else {
      setState({ status: 'loading-profile' });
    }
    await writeActiveUserId(services, userId);
  }

  async function closeAccount(): Promise<void> {
    const closingAccount = account;
    account = null;
    closingAccount?.stopWatching();
    await closingAccount?.handle?.close();
  }

  async function leaveAccount(): Promise<void> {
    const userId = account?.userId;
    setState({ status: 'signed-out' });
    if (userId) {
      await closeAccount();
      await Promise.all([
        clearAccountStorage(services, userId, 'cache'),
        fileSystem.removePath(getShareDirectory(fileSystem)),
        notifications.cancelAllNotifications(),
      ]);
      await writeActiveUserId(services, null);
      await clearWidget(services);
    }
  }

  async function switchAccount(userId: string | null): Promise<void> {
    if (userId === account?.userId) {
      return;
    }
    if (account || userId === null) {
      await leaveAccount();
    }
    if (userId !== null) {
      await enterAccount(userId);
    }
  }

  async function signOut(): Promise<void> {
    setState({ status: 'signed-out' });
    if (account) {
      await removeDeviceToken(services, account.userId);
    }
    // The credentials go last: without them, the server would refuse the queue's writes.
    await leaveAccount().finally(repositories.auth.signOut);
  }

  async function eraseAccount(): Promise<void> {
    const userId = account?.userId;
    await signOut();
    if (userId) {
      await clearAccountStorage(services, userId, 'outbox');
    }
  }

  return {
    stateStore,

    start() {
      enqueueTransition(async () => switchAccount(await readActiveUserId(services)));
      const unsubscribeFromAuth = repositories.auth.subscribeToUserId(userId =>
        enqueueTransition(() => switchAccount(userId)),
      );
      return () => {
        unsubscribeFromAuth();
        enqueueTransition(closeAccount);
      };
    },

    signOut: () => runExclusively(signOut),
    eraseAccount: () => runExclusively(eraseAccount),
  };
}
