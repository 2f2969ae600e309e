import { NativeModules } from 'react-native';

import type { HomeScreenWidget } from '@/platform/widget';

/** ios/Fernday/WidgetModule.swift stores the snapshot for the widget extension. */
export const iosWidget: HomeScreenWidget = {
  publishSnapshot: snapshot => NativeModules.WidgetModule.publishSnapshot(JSON.stringify(snapshot)),
};
