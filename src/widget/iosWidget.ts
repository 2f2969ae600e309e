import { NativeEventEmitter, NativeModules } from 'react-native';

import type { NativeWidget } from './nativeWidget';

/** Implemented in ios/Fernday/WidgetModule.swift. */
interface WidgetModule {
  publishSnapshot(json: string): Promise<void>;
  finishRefresh(): void;
  addListener(eventName: string): void;
  removeListeners(listenerCount: number): void;
}

export function createIosWidget(): NativeWidget {
  const widgetModule: WidgetModule = NativeModules.WidgetModule;

  return {
    publishSnapshot: snapshot => widgetModule.publishSnapshot(JSON.stringify(snapshot)),

    registerBackgroundTask(refreshWidget) {
      new NativeEventEmitter(widgetModule).addListener('widgetRefreshRequested', async () => {
        await refreshWidget();
        widgetModule.finishRefresh();
      });
    },
  };
}
