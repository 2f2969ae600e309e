import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import { createPersistedStore } from '@/lib/storage/persistedStore';
import type { RecordFormat } from '@/lib/storage/storedRecord';
import { type Accent, ACCENTS } from '@/theme/palettes';

/** Choices that belong to this phone rather than to an account. */
export interface Preferences {
  accent: Accent;
  dismissedOfferIds?: string[];
}

export type PreferencesStore = StoreApi<Preferences>;

export const PREFERENCES_FORMAT: RecordFormat<Preferences> = {
  schema: z.object({ accent: z.enum(ACCENTS), dismissedOfferIds: z.array(z.string()).optional() }),
  migrations: [],
};

export async function loadPreferencesStore(
  services: Pick<Services, 'storage' | 'logger'>,
): Promise<PreferencesStore> {
  const store = createPersistedStore(services, 'preferences', PREFERENCES_FORMAT, {
    accent: 'green',
  });
  await store.persist.rehydrate();
  return store;
}
