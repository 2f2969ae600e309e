import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { NativeWidget } from './nativeWidget';
import { TodayWidget } from './TodayWidget';
import { WIDGET_PALETTES } from './widgetStyles';

/** The name of the provider class in AndroidManifest.xml. */
const WIDGET_NAME = 'TodayWidget';

export const androidWidget: NativeWidget = {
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

  // The task also runs when a widget is added or resized, and its snapshot redraws every widget.
  registerBackgroundTask: refreshWidget =>
    registerWidgetTaskHandler(async ({ widgetAction }) => {
      if (widgetAction !== 'WIDGET_DELETED') {
        await refreshWidget();
      }
    }),
};
