import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type { SystemPermissions } from './createPermissions';

const { ANDROID, IOS } = PERMISSIONS;

const PERMISSION_IDS =
  Platform.OS === 'ios'
    ? { camera: IOS.CAMERA, microphone: IOS.MICROPHONE, location: IOS.LOCATION_WHEN_IN_USE }
    : {
        camera: ANDROID.CAMERA,
        microphone: ANDROID.RECORD_AUDIO,
        location: ANDROID.ACCESS_COARSE_LOCATION,
      };

export const systemPermissions: SystemPermissions = {
  checkPermission: async name =>
    name === 'notifications' ? (await checkNotifications()).status : check(PERMISSION_IDS[name]),

  requestPermission: async name =>
    name === 'notifications'
      ? (await requestNotifications(['alert', 'sound'])).status
      : request(PERMISSION_IDS[name]),

  openSystemSettings: () => openSettings('application'),
};
