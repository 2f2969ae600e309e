import { AppError, type CallableRequest, type User, userSchema } from '@fernday/domain';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { commitTransaction, fetchDocument, parseDocument } from './firestoreRequests';
import { observeDocument, type Observer } from './snapshotObserver';

export interface UserRepository {
  isHandleAvailable(handle: string): Promise<boolean>;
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
  return {
    async isHandleAvailable(handle) {
      const { isAvailable } = await callFunction(functions, 'checkHandle', { handle });
      return isAvailable;
    },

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
      }),

    fetchUser: userId => fetchDocument(lite.doc(firestoreLite, 'users', userId), userSchema),

    subscribeToUser: (userId, observer) =>
      observeDocument(full.doc(firestore, 'users', userId), userSchema, observer),
  };
}
