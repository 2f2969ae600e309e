import { getErrorReason, SECOND_MS, type User } from '@fernday/domain';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import { readStoredUser } from '@/lib/settings/userReplica';
import type { StorageScope } from '@/lib/storage/accountStorage';
import { readActiveUserId, writeActiveUserId } from '@/lib/storage/activeUserId';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { startListener } from '@/lib/tasks/listener';
import type { Unsubscribe } from '@/platform/subscription';

import { clearDeletionNotice, expireDeletionNotice, writeDeletionNotice } from './deletionNotice';
import { openSession, type SessionHandle } from './openSession';
import { createPendingSignIn, type PendingSignIn } from './pendingSignIn';
import type { Session, SessionState } from './sessionTypes';
import {
  clearAccountData,
  completeSignOut,
  readPendingSignOut,
  writePendingSignOut,
} from './signOut';
import { startWhenActive } from './startWhenActive';

const REOPEN_DELAY_MS = 10 * SECOND_MS;

export interface SessionManager {
  stateStore: StoreApi<SessionState>;
  pendingSignIn: PendingSignIn;
  /** Restores the stored account and follows sign-in and sign-out until unsubscribed. */
  start(): Unsubscribe;
  /** Resolves, after the restore or sign-out in progress, with the open session or null. */
  waitForSession(): Promise<Session | null>;
  /** Reads the user's document once and applies it, as its listener does in an active app. */
  refreshUser(): Promise<void>;
  /** Clears the account's caches. Its pending uploads stay and resume when it signs in again. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then everything of it on the phone, pending uploads included. */
  deleteAccount(confirmation: string): Promise<void>;
}

interface Account {
  userId: string;
  /** Null until the user's document is known and the session has opened. */
  handle: SessionHandle | null;
  unsubscribeFromUser: Unsubscribe;
  cancelReopen?: Unsubscribe;
}

export function createSessionManager(services: Services): SessionManager {
  const { appState, clock, logger, repositories } = services;
  const stateStore = createStore<SessionState>(() => ({ status: 'restoring' }));
  const pendingSignIn = createPendingSignIn(services);
  const runExclusively = pLimit(1);
  let account: Account | null = null;

  function setState(state: SessionState): void {
    stateStore.setState(state, true);
  }

  function enqueueTransition(transition: () => Promise<void>): void {
    void runExclusively(() => transition().catch(handleFailure));
  }

  /** When a session fails to open, the loading screen replaces the splash and offers sign-out. */
  function handleFailure(error: unknown): void {
    logger.error('A session transition failed', error);
    if (account && !account.handle) {
      setState({ status: 'loading-profile' });
      account.cancelReopen?.();
      account.cancelReopen = clock.setTimer(
        () => enqueueTransition(reopenAccount),
        REOPEN_DELAY_MS,
      );
    }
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
      await expireDeletionNotice(services);
    } else if (account.handle) {
      // The document existed before, so the account has been deleted, possibly on another phone.
      await signOut(['cache', 'outbox']);
    } else {
      setState({ status: 'needs-profile', userId });
    }
  }

  /** Keeps the outbox, which is sent after the next sign-in. */
  async function signOutIfRevoked(userId: string, error: unknown): Promise<void> {
    if (getErrorReason(error) === 'session-revoked' && account?.userId === userId) {
      pendingSignIn.store.setState({ wasSessionRevoked: true });
      await signOut(['cache']);
    }
  }

  function subscribeToUser(userId: string): Unsubscribe {
    return startListener<User | null>(services, {
      id: `users/${userId}`,
      subscribe: observer => repositories.users.subscribeToUser(userId, observer),
      onValue: user => void enqueueTransition(() => applyServerUser(userId, user)),
      onError: error => enqueueTransition(() => signOutIfRevoked(userId, error)),
    });
  }

  async function openAccount(userId: string): Promise<void> {
    const unsubscribeFromUser = startWhenActive(appState, () => subscribeToUser(userId));
    account = { userId, handle: null, unsubscribeFromUser };
    const storedUser = await readStoredUser(services, userId);
    if (storedUser) {
      await activateSession(account, storedUser);
    } else {
      setState({ status: 'loading-profile' });
    }
    pendingSignIn.clearState();
    await writeActiveUserId(services, userId);
  }

  async function closeAccount(): Promise<void> {
    const closingAccount = account;
    account = null;
    closingAccount?.cancelReopen?.();
    closingAccount?.unsubscribeFromUser();
    await closingAccount?.handle?.close();
  }

  async function reopenAccount(): Promise<void> {
    if (account && !account.handle) {
      const { userId } = account;
      await closeAccount();
      await openAccount(userId);
    }
  }

  async function switchAccount(userId: string | null): Promise<void> {
    const previousUserId = account?.userId;
    if (userId === previousUserId) {
      return;
    }
    if (previousUserId) {
      setState({ status: 'signed-out' });
      await closeAccount();
      await clearAccountData(services, { userId: previousUserId, scopes: ['cache'] });
    }
    if (userId) {
      await openAccount(userId);
    } else {
      setState({ status: 'signed-out' });
    }
  }

  async function restoreAccount(): Promise<void> {
    const [userId, pendingSignOut] = await Promise.all([
      readActiveUserId(services),
      readPendingSignOut(services),
      pendingSignIn.restoreState(),
    ]);
    if (pendingSignOut) {
      setState({ status: 'signed-out' });
      await completeSignOut(services, pendingSignOut);
    } else {
      await switchAccount(userId);
    }
  }

  async function signOut(scopes: StorageScope[]): Promise<void> {
    if (account) {
      const request = { userId: account.userId, scopes };
      await writePendingSignOut(services, request);
      const isAccountDeleted = scopes.includes('outbox');
      await (isAccountDeleted ? writeDeletionNotice(services) : clearDeletionNotice(services));
      setState({ status: 'signed-out' });
      await closeAccount();
      await completeSignOut(services, request);
    }
  }

  return {
    stateStore,
    pendingSignIn,

    start() {
      enqueueTransition(restoreAccount);
      // The user id is read again, because a sign-out enqueued earlier makes the reported one
      // stale.
      const unsubscribeFromAuth = repositories.auth.subscribeToUserId(() =>
        enqueueTransition(async () => switchAccount(await repositories.auth.getUserId())),
      );
      return combineUnsubscribes([unsubscribeFromAuth, () => enqueueTransition(closeAccount)]);
    },

    waitForSession: () => runExclusively(() => account?.handle?.session ?? null),

    async refreshUser() {
      if (account) {
        const { userId } = account;
        const user = await repositories.users.fetchUser(userId).catch(async error => {
          await runExclusively(() => signOutIfRevoked(userId, error));
          throw error;
        });
        await runExclusively(() => applyServerUser(userId, user));
      }
    },

    signOut: () => runExclusively(() => signOut(['cache'])),

    async deleteAccount(confirmation) {
      const userId = account?.userId;
      await writeDeletionNotice(services);
      await repositories.account.deleteAccount(confirmation);
      await runExclusively(async () => {
        // The listener can end the session before the reply, and another account can then sign in.
        if (account?.userId === userId) {
          await signOut(['cache', 'outbox']);
        }
      });
    },
  };
}
