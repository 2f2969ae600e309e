import {
  AppError,
  type CallableRequest,
  getErrorReason,
  type User,
  userSchema,
} from '@fernday/domain';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { rethrowUnlessReason } from './firebaseErrors';
import { commitTransaction, fetchDocument, parseDocument } from './firestoreRequests';
import { observeDocument, type Observer } from './snapshotObserver';

/** Every method fails with `session-revoked` once another phone has signed this one out. */
export interface UserRepository {
  isHandleAvailable(handle: string): Promise<boolean>;
  changeHandle(handle: string): Promise<void>;
  createProfile(profile: CallableRequest<'createProfile'>): Promise<void>;
  /** Writes the result of `getFields` for the current document, atomically. Resolves with the new user. */
  updateUser(userId: string, getFields: (user: User) => Partial<User>): Promise<User>;
  /** Resolves with null before profile setup and after account deletion. */
  fetchUser(userId: string): Promise<User | null>;
  subscribeToUser(userId: string, observer: Observer<User | null>): Unsubscribe;
}

export function createUserRepository({
  firestore,
  firestoreLite,
  functions,
}: FirebaseClients): UserRepository {
  /** The rules give no cause for a denial, so a callable is asked whether the session is revoked. */
  async function rethrowWithCause(error: unknown): Promise<never> {
    if (getErrorReason(error) === 'permission-denied') {
      await callFunction(functions, 'getServerTime', {}).catch(cause =>
        rethrowUnlessReason(cause, 'profile-required'),
      );
    }
    throw error;
  }

  return {
    async isHandleAvailable(handle) {
      const { isAvailable } = await callFunction(functions, 'checkHandle', { handle });
      return isAvailable;
    },

    changeHandle: handle => callFunction(functions, 'changeHandle', { handle }),

    createProfile: profile => callFunction(functions, 'createProfile', profile),

    updateUser: (userId, getFields) =>
      commitTransaction(firestoreLite, async transaction => {
        const userRef = lite.doc(firestoreLite, 'users', userId);
        const user = parseDocument(await transaction.get(userRef), userSchema);
        if (!user) {
          throw new AppError('permission-denied', `users/${userId} does not exist`);
        }
        const fields = getFields(user);
        transaction.update(userRef, fields);
        return { ...user, ...fields };
      }).catch(rethrowWithCause),

    fetchUser: userId =>
      fetchDocument(lite.doc(firestoreLite, 'users', userId), userSchema).catch(rethrowWithCause),

    subscribeToUser: (userId, observer) =>
      observeDocument(full.doc(firestore, 'users', userId), userSchema, {
        onValue: observer.onValue,
        onError: error => void rethrowWithCause(error).catch(observer.onError),
      }),
  };
}
