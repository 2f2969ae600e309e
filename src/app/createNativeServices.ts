import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createInboxPushGateway } from '@/lib/push/createInboxPushGateway';
import type { AppInfo, Services } from '@/lib/services';
import { WorldMap } from '@/map/WorldMap';
import { createAppStateMonitor } from '@/platform/native/appStateMonitor';
import { backgroundScheduler } from '@/platform/native/backgroundScheduler';
import { CameraView } from '@/platform/native/CameraView';
import { consoleLogger } from '@/platform/native/consoleLogger';
import { createPermissions } from '@/platform/native/createPermissions';
import { deviceAuth } from '@/platform/native/deviceAuth';
import { documentPicker } from '@/platform/native/documentPicker';
import { fileSystem } from '@/platform/native/fileSystem';
import { fileTransfer } from '@/platform/native/fileTransfer';
import { GlassView } from '@/platform/native/GlassView';
import { haptics } from '@/platform/native/haptics';
import { imagePicker } from '@/platform/native/imagePicker';
import { createLinks } from '@/platform/native/links';
import { locale } from '@/platform/native/locale';
import { location } from '@/platform/native/location';
import { mediaProcessor } from '@/platform/native/mediaProcessor';
import { createNetworkMonitor } from '@/platform/native/network';
import { createNotifications } from '@/platform/native/notifications';
import { photoLibrary } from '@/platform/native/photoLibrary';
import { screenAwake } from '@/platform/native/screenAwake';
import { screenPrivacy } from '@/platform/native/screenPrivacy';
import { screenReader } from '@/platform/native/screenReader';
import { shareSheet } from '@/platform/native/shareSheet';
import { splashScreen } from '@/platform/native/splashScreen';
import { systemClock } from '@/platform/native/systemClock';
import { systemPermissions } from '@/platform/native/systemPermissions';
import { TimePicker } from '@/platform/native/TimePicker';
import { VideoPlayer } from '@/platform/native/VideoPlayer';
import { viewCapture } from '@/platform/native/viewCapture';
import { zipArchive } from '@/platform/native/zipArchive';
import { createRepositories } from '@/repositories/createRepositories';
import type { FirebaseClients } from '@/repositories/firebaseClients';
import { androidWidget } from '@/widget/androidWidget';
import { iosWidget } from '@/widget/iosWidget';

/** Call once from an entry file: several adapters add listeners that last as long as the process. */
export function createNativeServices(
  clients: FirebaseClients,
  appInfo: Omit<AppInfo, 'platform'>,
): Services {
  const isIos = Platform.OS === 'ios';
  const storage = createAsyncStorage('fernday');
  const services: Omit<Services, 'pushGateway'> = {
    appInfo: { ...appInfo, platform: isIos ? 'ios' : 'android' },
    appState: createAppStateMonitor(),
    backgroundScheduler,
    clock: systemClock,
    deviceAuth,
    documentPicker,
    fileSystem,
    fileTransfer,
    haptics,
    imagePicker,
    links: createLinks(),
    locale,
    location,
    logger: consoleLogger,
    mediaProcessor,
    network: createNetworkMonitor(),
    notifications: createNotifications(),
    permissions: createPermissions(systemPermissions, storage),
    photoLibrary,
    repositories: createRepositories(clients, { fileSystem, fileTransfer }),
    screenAwake,
    screenPrivacy,
    screenReader,
    shareSheet,
    splashScreen,
    storage,
    viewCapture,
    widget: isIos ? iosWidget : androidWidget,
    zipArchive,
    CameraView,
    GlassView,
    WorldMap,
    TimePicker,
    VideoPlayer,
  };
  return { ...services, pushGateway: createInboxPushGateway(services) };
}
