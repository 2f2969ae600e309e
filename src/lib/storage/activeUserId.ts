import { z } from 'zod';

import type { Services } from '@/lib/services';

import { readRecord, type RecordFormat, writeRecord } from './storedRecord';

const USER_ID_FORMAT: RecordFormat<string> = { schema: z.string(), migrations: [] };
const STORAGE_KEY = 'active-user-id';

/**
 * Returns the account that was signed in when the app last ran. Firebase Auth reports its restored
 * session only after a network request, which start-up must not wait for.
 */
export function readActiveUserId(
  services: Pick<Services, 'storage' | 'logger'>,
): Promise<string | null> {
  return readRecord(services, STORAGE_KEY, USER_ID_FORMAT);
}

export function writeActiveUserId(
  services: Pick<Services, 'storage'>,
  userId: string,
): Promise<void> {
  return writeRecord(services, STORAGE_KEY, USER_ID_FORMAT, userId);
}

export function clearActiveUserId({ storage }: Pick<Services, 'storage'>): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
