import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';
import type { Services } from '@/platform/services';
import { combineUnsubscribes, type Unsubscribe } from '@/platform/subscription';

const URL_FORMAT: RecordFormat<string | null> = { schema: z.string().nullable(), migrations: [] };
const STORAGE_KEY = 'pending-link';

/**
 * The latest URL that opened the app, held until a signed-in navigator can show it. It is stored,
 * so an invite survives the app being closed while the user fetches their sign-in code.
 */
export interface PendingLink {
  urlStore: StoreApi<string | null>;
  start(): Unsubscribe;
  clear(): void;
}

export function createPendingLink(
  services: Pick<Services, 'links' | 'logger' | 'notifications' | 'pushGateway' | 'storage'>,
): PendingLink {
  const { links, logger, notifications, pushGateway } = services;
  const urlStore = createStore<string | null>(() => null);

  function setUrl(url: string | null): void {
    writeRecord(services, STORAGE_KEY, URL_FORMAT, url).catch(error =>
      logger.warn('Failed to store the pending link', error),
    );
    urlStore.setState(url);
  }

  async function restoreUrl(): Promise<void> {
    const [initialUrl, storedUrl] = await Promise.all([
      links.getInitialUrl(),
      readRecord(services, STORAGE_KEY, URL_FORMAT),
    ]);
    const url = urlStore.getState() ?? initialUrl ?? storedUrl;
    if (url !== null) {
      setUrl(url);
    }
  }

  return {
    urlStore,

    start() {
      restoreUrl().catch(error => logger.warn('Failed to restore the pending link', error));
      return combineUnsubscribes(
        [links, notifications, pushGateway].map(source => source.onOpen(setUrl)),
      );
    },

    clear: () => setUrl(null),
  };
}
