import { SECOND_MS } from '@fernday/domain';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { BackgroundTask } from '@/platform/backgroundScheduler';
import type { HomeScreenWidget } from '@/platform/widget';

import { TodayWidget } from './TodayWidget';
import { WIDGET_PALETTES } from './widgetStyles';

/** The name of the provider class in AndroidManifest.xml. */
const WIDGET_NAME = 'TodayWidget';

/** The library ends its task after 30 s. */
const TASK_TIMEOUT_MS = 25 * SECOND_MS;

export const androidWidget: HomeScreenWidget = {
  publishSnapshot: snapshot =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget({ width, height }) {
        const props = { snapshot, width, height };
        return {
          light: <TodayWidget {...props} palette={WIDGET_PALETTES.light} />,
          dark: <TodayWidget {...props} palette={WIDGET_PALETTES.dark} />,
        };
      },
    }),
};

/** Runs `task` at each periodic update, and when a widget is added or resized. */
export function registerWidgetTask(task: BackgroundTask): void {
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== 'WIDGET_DELETED') {
      await task(TASK_TIMEOUT_MS);
    }
  });
}
