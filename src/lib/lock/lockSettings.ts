import { z } from 'zod';

import type { Services } from '@/lib/services';
import { parseRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';

/** The key belongs to no account, so the settings survive a sign-out. */
const STORAGE_KEY = 'lock';

export const LOCK_TIMEOUTS_MINUTES = [0, 1, 15] as const;

const lockSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** The time in the background after which the app locks. */
  timeoutMinutes: z.literal(LOCK_TIMEOUTS_MINUTES),
  allowsWidgetPhotos: z.boolean(),
});
export type LockSettings = z.infer<typeof lockSettingsSchema>;

export const DEFAULT_LOCK_SETTINGS: LockSettings = {
  isEnabled: false,
  timeoutMinutes: 0,
  allowsWidgetPhotos: false,
};

const LOCK_FORMAT: RecordFormat<LockSettings> = { schema: lockSettingsSchema, migrations: [] };

/** Never rejects. An unreadable record counts as enabled, so a storage failure cannot open the app. */
export async function readLockSettings({
  logger,
  storage,
}: Pick<Services, 'logger' | 'storage'>): Promise<LockSettings> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? DEFAULT_LOCK_SETTINGS : parseRecord(LOCK_FORMAT, json);
  } catch (error) {
    logger.warn(`The stored record with key "${STORAGE_KEY}" is unreadable`, error);
    return { ...DEFAULT_LOCK_SETTINGS, isEnabled: true };
  }
}

export function writeLockSettings(
  services: Pick<Services, 'storage'>,
  settings: LockSettings,
): Promise<void> {
  return writeRecord(services, STORAGE_KEY, LOCK_FORMAT, settings);
}
