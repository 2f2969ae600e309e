import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { SplashScreen } from '@/platform/splashScreen';

export const splashScreen: SplashScreen = {
  // A fade never completes in the background.
  hide: () => BootSplash.hide({ fade: AppState.currentState === 'active' }),
};
