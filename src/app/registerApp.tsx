import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/lib/services';
import { registerWidgetTask } from '@/widget/androidWidget';

import { App } from './App';
import { startProcess } from './startProcess';

/** MainActivity.kt and ReactRuntime.swift mount the component of this name. */
const COMPONENT_NAME = 'Fernday';

/** Registers everything that the system can start: the root component and the background tasks. */
export function registerApp(services: Services): void {
  const appProcess = startProcess(services);

  function Root(): ReactElement {
    return (
      <SafeAreaProvider>
        <App services={services} appProcess={appProcess} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(COMPONENT_NAME, () => Root);
  if (services.appInfo.platform === 'android') {
    registerWidgetTask(appProcess.backgroundTask);
  }
}
