import { type CallableRequest, type LocalDate, type User, userSchema } from '@fernday/domain';
import {
  arrayRemove,
  arrayUnion,
  doc,
  type DocumentData,
  onSnapshot,
  runTransaction,
} from 'firebase/firestore';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { throwAppError, toAppError } from './firebaseErrors';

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
  /** Reports the server's copy, or null when there is no profile. Reports nothing while offline. */
  subscribeToUser(
    userId: string,
    listener: (user: User | null) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
}

export function createUserRepository({ firestore, functions }: FirebaseClients): UserRepository {
  /** A transaction fails when offline, whereas `updateDoc` stays pending and is replayed later. */
  function updateUser(userId: string, fields: DocumentData): Promise<void> {
    return runTransaction(
      firestore,
      async transaction => void transaction.update(doc(firestore, 'users', userId), fields),
      { maxAttempts: 1 },
    ).catch(throwAppError);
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

    subscribeToUser: (userId, listener, onError) =>
      onSnapshot(
        doc(firestore, 'users', userId),
        { includeMetadataChanges: true },
        snapshot => {
          if (!snapshot.metadata.fromCache) {
            listener(snapshot.exists() ? userSchema.parse(snapshot.data()) : null);
          }
        },
        error => onError(toAppError(error)),
      ),
  };
}
