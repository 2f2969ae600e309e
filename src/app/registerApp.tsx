import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { refreshWidgetInBackground } from '@/lib/widget/refreshWidgetInBackground';

import { App } from './App';
import type { NativeServices } from './createNativeServices';

/** MainActivity.kt and ReactRuntime.swift mount the component of this name. */
const COMPONENT_NAME = 'Fernday';

/** Registers the two things that the system can start: the app and the widget's background task. */
export function registerApp(services: NativeServices): void {
  function Root(): ReactElement {
    return (
      <SafeAreaProvider>
        <App services={services} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(COMPONENT_NAME, () => Root);
  services.widget.registerBackgroundTask(() => refreshWidgetInBackground(services));
}
