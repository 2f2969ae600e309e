import BootSplash from 'react-native-bootsplash';

import type { SplashScreen } from '@/platform/splashScreen';

import { appStateMonitor } from './appStateMonitor';

export const splashScreen: SplashScreen = {
  // A fade never completes in the background.
  hide: () => BootSplash.hide({ fade: appStateMonitor.isActive() }),
};
