import { NativeModules, Platform } from 'react-native';

import type { ScreenPrivacy } from '@/platform/screenPrivacy';

/** Implemented by ScreenPrivacyModule.kt and ScreenPrivacyModule.swift. */
export const screenPrivacy: ScreenPrivacy = {
  setSwitcherCoverEnabled: isEnabled =>
    NativeModules.ScreenPrivacyModule.setSwitcherCoverEnabled(isEnabled),

  getUptimeMs: () => NativeModules.ScreenPrivacyModule.getUptimeMs(),

  dismissShareSheet() {
    // Android closes its share sheet when the user leaves the app.
    if (Platform.OS === 'ios') {
      NativeModules.ScreenPrivacyModule.dismissShareSheet();
    }
  },
};
