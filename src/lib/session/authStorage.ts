import { SECOND_MS } from '@fernday/domain';
import pLimit from 'p-limit';

import type { Services } from '@/lib/services';
import type { KeyValueStorage, SecureStorage } from '@/platform/storage';

import { readPendingSignOut } from './signOut';

/** Of Firebase Auth's keys, only this one holds a token. */
const USER_KEY_PREFIX = 'firebase:authUser:';

/**
 * Stands in `authDatabase` for a value in `secureStorage`. An entry without it is ignored, because
 * the iOS Keychain keeps its entries when the app is removed.
 */
const SECURE_VALUE_MARKER = 'secure';

export const RETRY_DELAY_MS = 5 * SECOND_MS;

interface AuthStorageServices extends Pick<Services, 'clock' | 'logger' | 'storage'> {
  /** Unencrypted. Release 1 stored the user here. */
  authDatabase: KeyValueStorage;
  secureStorage: SecureStorage;
}

/**
 * Creates the storage of Firebase Auth, which keeps the user in `secureStorage`. A failure there is
 * retried and never reported, because Firebase Auth would continue without the user.
 */
export function createAuthStorage(services: AuthStorageServices): SecureStorage {
  const { authDatabase, clock, logger, secureStorage } = services;
  const runExclusively = pLimit(1);
  /** Undefined until the first read or write. */
  let currentUser: string | null | undefined;

  async function writeCurrentUser(key: string): Promise<void> {
    if (currentUser) {
      await secureStorage.setItem(key, currentUser);
      await authDatabase.setItem(key, SECURE_VALUE_MARKER);
    } else {
      await authDatabase.removeItem(key);
      await secureStorage.removeItem(key);
    }
  }

  function persistCurrentUser(key: string): Promise<void> {
    return runExclusively(() => writeCurrentUser(key)).catch(error => {
      logger.warn(`Cannot write the secure entry with key "${key}"`, error);
      clock.setTimer(() => void persistCurrentUser(key), RETRY_DELAY_MS);
    });
  }

  /** Retries until it succeeds or the user signs out, which waits for this read. */
  async function readSecureEntry(key: string): Promise<string | null> {
    do {
      try {
        return await secureStorage.getItem(key);
      } catch (error) {
        logger.warn(`Cannot read the secure entry with key "${key}"`, error);
        await new Promise<void>(resolve => clock.setTimer(resolve, RETRY_DELAY_MS));
      }
    } while (!(await readPendingSignOut(services)));
    await setUser(key, null);
    return null;
  }

  /** Skips an unchanged `user`: an iOS write deletes the entry before it inserts the new one. */
  async function setUser(key: string, user: string | null): Promise<void> {
    if (user !== currentUser) {
      currentUser = user;
      await persistCurrentUser(key);
    }
  }

  async function getUser(key: string): Promise<string | null> {
    if (currentUser !== undefined) {
      return currentUser;
    }
    const databaseValue = await authDatabase.getItem(key);
    if (databaseValue === SECURE_VALUE_MARKER) {
      currentUser = await readSecureEntry(key);
      return currentUser;
    }
    // Moves a user of release 1, or removes the entry of an earlier installation.
    await setUser(key, databaseValue);
    return databaseValue;
  }

  const isUserKey = (key: string): boolean => key.startsWith(USER_KEY_PREFIX);
  return {
    getItem: key => (isUserKey(key) ? getUser(key) : authDatabase.getItem(key)),
    setItem: (key, value) =>
      isUserKey(key) ? setUser(key, value) : authDatabase.setItem(key, value),
    removeItem: key => (isUserKey(key) ? setUser(key, null) : authDatabase.removeItem(key)),
  };
}
