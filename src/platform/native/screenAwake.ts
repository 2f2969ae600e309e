import { NativeModules } from 'react-native';

import type { ScreenAwake } from '@/platform/screenAwake';

/** Implemented by ScreenAwakeModule.kt and ScreenAwakeModule.swift. */
export const screenAwake: ScreenAwake = {
  setKeepAwakeEnabled: isEnabled => NativeModules.ScreenAwakeModule.setKeepAwakeEnabled(isEnabled),
};
