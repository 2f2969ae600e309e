import type { Services } from '@/lib/services';
import type { FileSystem } from '@/platform/fileSystem';

/**
 * `cache` holds copies of server data and is cleared on sign-out. `outbox` holds what the server
 * does not have yet; it survives sign-out and is cleared only when the account is deleted.
 */
export const STORAGE_SCOPES = ['cache', 'outbox'] as const;
export type StorageScope = (typeof STORAGE_SCOPES)[number];

const ACCOUNT_KEY_REGEX = /^accounts\/([^/]+)\//;

export function getAccountStorageKey(userId: string, scope: StorageScope, name: string): string {
  return `accounts/${userId}/${scope}/${name}`;
}

export function getAccountDirectory(
  fileSystem: FileSystem,
  userId: string,
  scope: StorageScope,
): string {
  const rootDirectory =
    scope === 'cache' ? fileSystem.cacheDirectory : fileSystem.documentDirectory;
  return `${rootDirectory}/accounts/${userId}`;
}

/** Returns the id of each account that has a record on this phone. */
export async function listStoredUserIds({ storage }: Pick<Services, 'storage'>): Promise<string[]> {
  const keys = await storage.getAllKeys();
  const userIds = keys.map(key => ACCOUNT_KEY_REGEX.exec(key)?.[1]);
  return [...new Set(userIds.filter(userId => userId !== undefined))];
}

/** Removes the records and files of `userId` in `scope`. */
export async function clearAccountStorage(
  { storage, fileSystem }: Pick<Services, 'storage' | 'fileSystem'>,
  userId: string,
  scope: StorageScope,
): Promise<void> {
  const keyPrefix = getAccountStorageKey(userId, scope, '');
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(keyPrefix)));
  await fileSystem.removePath(getAccountDirectory(fileSystem, userId, scope));
}
