import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import { createPersistedStore } from '@/lib/storage/persistedStore';
import type { RecordFormat } from '@/lib/storage/storedRecord';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { Unsubscribe } from '@/platform/subscription';

interface LinkState {
  url: string | null;
}

const LINK_FORMAT: RecordFormat<LinkState> = {
  schema: z.object({ url: z.string().nullable() }),
  migrations: [url => ({ url })],
};

/**
 * The latest URL that opened the app, held until a signed-in navigator can show it. It is stored,
 * so an invite survives the app being closed while the user fetches their sign-in code.
 */
export interface PendingLink {
  store: StoreApi<LinkState>;
  start(): Unsubscribe;
  clearUrl(): void;
}

export function createPendingLink(
  services: Pick<Services, 'links' | 'logger' | 'notifications' | 'pushGateway' | 'storage'>,
): PendingLink {
  const { links, logger, notifications, pushGateway } = services;
  const store = createPersistedStore(services, 'pending-link', LINK_FORMAT, { url: null });

  return {
    store,

    start() {
      // A new URL waits for the hydration, which would replace it with the older, stored one.
      const hydration = store.persist.rehydrate();
      const setUrl = (url: string): void => void hydration.then(() => store.setState({ url }));
      links
        .getInitialUrl()
        .then(url => url !== null && setUrl(url))
        .catch(error => logger.warn('Failed to read the initial URL', error));
      return combineUnsubscribes(
        [links, notifications, pushGateway].map(source => source.onOpen(setUrl)),
      );
    },

    clearUrl: () => store.setState({ url: null }),
  };
}
