import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { DeviceAuth } from '@/platform/deviceAuth';

const KEYCHAIN_SERVICE = 'device-auth';

/** Below Android 11, one prompt cannot accept both biometrics and the passcode. */
const MIN_ANDROID_API_LEVEL = 30;

/** Writes and reads an entry that requires authentication. Android prompts on the write, iOS on the read. */
async function accessProtectedEntry(reason: string): Promise<boolean> {
  const options = {
    service: KEYCHAIN_SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: { title: reason },
  };
  // Removing the passcode invalidates an existing entry and its key, so each call creates both.
  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  await setGenericPassword(KEYCHAIN_SERVICE, KEYCHAIN_SERVICE, {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });
  return (await getGenericPassword(options)) !== false;
}

export const deviceAuth: DeviceAuth = {
  async getAvailability() {
    if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) {
      return 'unsupported';
    }
    return (await isPasscodeAuthAvailable()) ? 'available' : 'no-passcode';
  },

  async authenticateOwner(reason) {
    try {
      return await accessProtectedEntry(reason);
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === ERROR_CODE.AUTH_CANCELED) {
        return false;
      }
      throw error;
    }
  },
};
