import BootSplash from 'react-native-bootsplash';

import { appStateMonitor } from '@/platform/appStateMonitor';
import type { SplashScreen } from '@/platform/splashScreen';

export const splashScreen: SplashScreen = {
  // A fade never completes in the background.
  hide: () => BootSplash.hide({ fade: appStateMonitor.isActive() }),
};
