import { SECOND_MS } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';
import { NativeModules } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { BackgroundTask } from '@/platform/backgroundScheduler';
import type { HomeScreenWidget, WidgetSnapshot } from '@/platform/widget';

import { TodayWidget } from './TodayWidget';
import { WIDGET_PALETTES } from './widgetStyles';

/** The name of the provider class in AndroidManifest.xml. */
const WIDGET_NAME = 'TodayWidget';

/** The library ends its task after 30 s. */
const TASK_TIMEOUT_MS = 25 * SECOND_MS;

/** Android has no widget timeline, so WidgetModule.kt requests an update when a tile expires. */
function scheduleExpiryRefresh({ ownTile, friendTiles }: WidgetSnapshot): void {
  const expiryTimes = compact([ownTile, ...friendTiles]).map(tile => tile.expiresAt);
  if (expiryTimes.length > 0) {
    NativeModules.WidgetModule.scheduleRefresh(Math.max(Math.min(...expiryTimes) - Date.now(), 0));
  }
}

export const androidWidget: HomeScreenWidget = {
  async publishSnapshot(snapshot) {
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget({ width, height }) {
        const props = { snapshot, width, height };
        return {
          light: <TodayWidget {...props} palette={WIDGET_PALETTES.light} />,
          dark: <TodayWidget {...props} palette={WIDGET_PALETTES.dark} />,
        };
      },
    });
    scheduleExpiryRefresh(snapshot);
  },
};

/** Runs `task` at each periodic update, and when a widget is added or resized. */
export function registerWidgetTask(task: BackgroundTask): void {
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== 'WIDGET_DELETED') {
      await task(TASK_TIMEOUT_MS);
    }
  });
}
