import { type CallableRequest, type LocalDate, type User, userSchema } from '@fernday/domain';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { commitTransaction, fetchDocument } from './firestoreRequests';
import { observeDocument, type Observer } from './snapshotObserver';

/** The fields of `users/{userId}` that its owner replaces as a whole. */
type UserSettings = Pick<
  User,
  'displayName' | 'avatarKind' | 'avatarValue' | 'timeZone' | 'reminderTime' | 'defaultVisibility'
>;

export interface UserRepository {
  isHandleAvailable(handle: string): Promise<boolean>;
  createProfile(profile: CallableRequest<'createProfile'>): Promise<void>;
  updateSettings(userId: string, settings: Partial<UserSettings>): Promise<void>;
  setDateHidden(userId: string, localDate: LocalDate, isHidden: boolean): Promise<void>;
  /** Resolves with null before profile setup and after account deletion. */
  fetchUser(userId: string): Promise<User | null>;
  subscribeToUser(userId: string, observer: Observer<User | null>): Unsubscribe;
}

export function createUserRepository({
  firestore,
  firestoreLite,
  functions,
}: FirebaseClients): UserRepository {
  function updateUser(userId: string, fields: lite.DocumentData): Promise<void> {
    return commitTransaction(firestoreLite, async transaction => {
      transaction.update(lite.doc(firestoreLite, 'users', userId), fields);
    });
  }

  return {
    async isHandleAvailable(handle) {
      const { isAvailable } = await callFunction(functions, 'checkHandle', { handle });
      return isAvailable;
    },

    createProfile: profile => callFunction(functions, 'createProfile', profile),

    updateSettings: updateUser,

    setDateHidden: (userId, localDate, isHidden) =>
      updateUser(userId, {
        hiddenDates: isHidden ? lite.arrayUnion(localDate) : lite.arrayRemove(localDate),
      }),

    fetchUser: userId => fetchDocument(lite.doc(firestoreLite, 'users', userId), userSchema),

    subscribeToUser: (userId, observer) =>
      observeDocument(full.doc(firestore, 'users', userId), userSchema, observer),
  };
}
