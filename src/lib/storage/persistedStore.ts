import { persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';

import { readReplaceableRecord, type RecordFormat, writeRecord } from './storedRecord';

/**
 * Creates a store that writes each state to the record at `key`. It holds `initialState` until
 * `persist.rehydrate()` has read the record. A storage failure is only logged, so this does not suit
 * an outbox.
 */
export function createPersistedStore<State extends object>(
  services: Pick<Services, 'logger' | 'storage'>,
  key: string,
  format: RecordFormat<State>,
  initialState: NoInfer<State>,
): Mutate<StoreApi<State>, [['zustand/persist', State]]> {
  return createStore(
    persist<State>(() => initialState, {
      name: key,
      skipHydration: true,
      storage: {
        getItem: () =>
          readReplaceableRecord(services, key, format).then(state => state && { state }),
        setItem: (_key, { state }) =>
          writeRecord(services, key, format, state).catch(error =>
            services.logger.warn(`Failed to store the record with key "${key}"`, error),
          ),
        removeItem: () => services.storage.removeItem(key),
      },
    }),
  );
}
