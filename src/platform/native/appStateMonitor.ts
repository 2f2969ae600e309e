import { AppState } from 'react-native';

import type { AppStateMonitor } from '@/platform/appState';

export const appStateMonitor: AppStateMonitor = {
  isActive: () => AppState.currentState === 'active',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
