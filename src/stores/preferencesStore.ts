import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readReplaceableRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';
import type { Services } from '@/platform/services';
import { ACCENTS } from '@/theme/palettes';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  accent: z.enum(ACCENTS).default('green'),
});

/** Choices that belong to this phone rather than to an account. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const PREFERENCES_FORMAT: RecordFormat<Preferences> = { schema: preferencesSchema, migrations: [] };

export type PreferencesStore = StoreApi<Preferences>;

export async function loadPreferencesStore(
  services: Pick<Services, 'storage' | 'logger'>,
): Promise<PreferencesStore> {
  const storedPreferences = await readReplaceableRecord(services, STORAGE_KEY, PREFERENCES_FORMAT);
  const store = createStore(() => storedPreferences ?? preferencesSchema.parse({}));
  store.subscribe(preferences => {
    writeRecord(services, STORAGE_KEY, PREFERENCES_FORMAT, preferences).catch(error =>
      services.logger.warn('Failed to store the preferences', error),
    );
  });
  return store;
}
