import { z } from 'zod';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { createPersistStorage } from '@/lib/storage/persistStorage';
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
  return createStore(
    persist<GlobeConsent>(() => ({ hasConsented: false }), {
      name: getAccountStorageKey(userId, 'cache', 'globe-consent'),
      storage: createPersistStorage(services, CONSENT_FORMAT),
    }),
  );
}
