import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { createPersistedStore } from '@/lib/storage/persistedStore';
import type { RecordFormat } from '@/lib/storage/storedRecord';

/** Whether the user has confirmed, on this phone, what sharing to the globe reveals. */
export interface GlobeConsent {
  hasConsented: boolean;
}

const CONSENT_FORMAT: RecordFormat<GlobeConsent> = {
  schema: z.object({ hasConsented: z.boolean() }),
  migrations: [hasConsented => ({ hasConsented })],
};

export function createGlobeConsentStore(
  services: Pick<Services, 'storage' | 'logger'>,
  userId: string,
): StoreApi<GlobeConsent> {
  const key = getAccountStorageKey(userId, 'cache', 'globe-consent');
  const store = createPersistedStore(services, key, CONSENT_FORMAT, { hasConsented: false });
  void store.persist.rehydrate();
  return store;
}
