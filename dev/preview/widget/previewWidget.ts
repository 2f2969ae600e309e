import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_SNAPSHOT } from '@/lib/widget/snapshotTiles';
import type { HomeScreenWidget, WidgetSnapshot } from '@/platform/widget';

export interface PreviewWidget extends HomeScreenWidget {
  snapshotStore: StoreApi<WidgetSnapshot>;
}

/** The snapshot survives a page reload, as a phone's widget survives a restart of the app. */
export function createPreviewWidget(): PreviewWidget {
  const snapshotStore = createStore(persist(() => EMPTY_SNAPSHOT, { name: 'widget-snapshot' }));
  return {
    snapshotStore,
    publishSnapshot: async snapshot => void snapshotStore.setState(snapshot, true),
  };
}
