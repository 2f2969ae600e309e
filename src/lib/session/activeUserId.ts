import { z } from 'zod';

import { readRecord, writeRecord } from '@/lib/storage/storedRecord';
import type { Services } from '@/platform/services';

const STORAGE_KEY = 'active-user-id';

/**
 * Returns the account that was signed in when the app last ran. Firebase Auth reports its restored
 * session only after a network request, which start-up must not wait for.
 */
export function readActiveUserId(
  services: Pick<Services, 'storage' | 'logger'>,
): Promise<string | null> {
  return readRecord(services, STORAGE_KEY, z.string().nullable());
}

export function writeActiveUserId(
  services: Pick<Services, 'storage'>,
  userId: string,
): Promise<void> {
  return writeRecord(services, STORAGE_KEY, userId);
}

export function clearActiveUserId({ storage }: Pick<Services, 'storage'>): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
