import { replaceEqualDeep } from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { readReplaceableRecord, writeRecord } from '@/lib/storage/storedRecord';

export interface ServerValue<Value> {
  /** Null until the server has answered once on this phone. */
  value: Value | null;
  /** The latest failure since the server last answered. */
  error: Error | null;
}

interface StoredValue<Value> {
  store: StoreApi<ServerValue<Value>>;
  setValue(value: Value): void;
  setError(error: Error): void;
  /** Ignores later values, so that a slow reply cannot write to the cache after sign-out. */
  close(): void;
}

/** Keeps the server's last answer in the account's cache, so that it shows at once and offline. */
export async function openStoredValue<Value>(
  services: Pick<Services, 'logger' | 'storage'>,
  userId: string,
  name: string,
  schema: ZodType<Value>,
): Promise<StoredValue<Value>> {
  const key = getAccountStorageKey(userId, 'cache', name);
  const format = { schema, migrations: [] };
  const storedValue = await readReplaceableRecord(services, key, format);
  const store = createStore<ServerValue<Value>>(() => ({ value: storedValue, error: null }));
  let isClosed = false;

  return {
    store,

    setValue(nextValue) {
      const state = store.getState();
      const value = replaceEqualDeep(state.value, nextValue);
      if (isClosed || (value === state.value && state.error === null)) {
        return;
      }
      store.setState({ value, error: null });
      writeRecord(services, key, format, value).catch(error =>
        services.logger.warn(`Failed to store the record with key "${key}"`, error),
      );
    },

    setError: error => store.setState({ error }),

    close() {
      isClosed = true;
    },
  };
}
