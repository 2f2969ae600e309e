import { AppState, type AppStateStatus, DeviceEventEmitter, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppStateMonitor, AppStatus } from '@/platform/appState';

/**
 * Emitted by MainActivity.kt, also behind a full-screen picker that the app has opened. That must
 * count as `background` for the lock: a stopped activity is not told when the user leaves the picker
 * open, so anyone could later return to the app through it.
 */
const ACTIVITY_STOPPED_EVENT = 'ActivityStopped';

function convertToStatus(state: AppStateStatus): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function createAppStateMonitor(): AppStateMonitor {
  const statusStore = createStore<AppStatus>(() => convertToStatus(AppState.currentState));
  AppState.addEventListener('change', state => {
    // On Android, React Native reports a paused activity as `background`, even behind a dialog.
    const isActivityPaused = Platform.OS === 'android' && state === 'background';
    statusStore.setState(isActivityPaused ? 'inactive' : convertToStatus(state));
  });
  DeviceEventEmitter.addListener(ACTIVITY_STOPPED_EVENT, () => statusStore.setState('background'));

  return {
    isActive: () => statusStore.getState() === 'active',
    subscribe: listener => statusStore.subscribe(status => listener(status === 'active')),
    getStatus: statusStore.getState,
    subscribeToStatus: statusStore.subscribe,
  };
}
