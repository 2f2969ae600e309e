import { type CallableRequest, type LocalDate, type User, userSchema } from '@fernday/domain';
import { arrayRemove, arrayUnion, doc, type DocumentData } from 'firebase/firestore';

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

export function createUserRepository({ firestore, functions }: FirebaseClients): UserRepository {
  function updateUser(userId: string, fields: DocumentData): Promise<void> {
    return commitTransaction(firestore, async transaction => {
      transaction.update(doc(firestore, 'users', userId), fields);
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
        hiddenDates: isHidden ? arrayUnion(localDate) : arrayRemove(localDate),
      }),

    fetchUser: userId => fetchDocument(doc(firestore, 'users', userId), userSchema),

    subscribeToUser: (userId, observer) =>
      observeDocument(doc(firestore, 'users', userId), userSchema, observer),
  };
}
