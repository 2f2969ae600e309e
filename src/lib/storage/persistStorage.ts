import type { PersistStorage } from 'zustand/middleware';

import type { Services } from '@/lib/services';

import { readReplaceableRecord, type RecordFormat, writeRecord } from './storedRecord';

/**
 * Returns the `storage` option of zustand's `persist` for records of `format`, which holds the
 * version and the migrations. A failed read or write is only logged, so do not use it for an outbox.
 */
export function createPersistStorage<State>(
  services: Pick<Services, 'logger' | 'storage'>,
  format: RecordFormat<State>,
): PersistStorage<State> {
  return {
    async getItem(key) {
      const state = await readReplaceableRecord(services, key, format);
      return state === null ? null : { state };
    },

    setItem: (key, { state }) =>
      writeRecord(services, key, format, state).catch(error =>
        services.logger.warn(`Failed to store the record with key "${key}"`, error),
      ),

    removeItem: key => services.storage.removeItem(key),
  };
}
