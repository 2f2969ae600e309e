import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createInboxPushGateway } from '@/lib/push/createInboxPushGateway';
import { appStateMonitor } from '@/platform/appStateMonitor';
import { consoleLogger } from '@/platform/consoleLogger';
import type { AppInfo, Services } from '@/platform/services';
import { systemClock } from '@/platform/systemClock';
import { createRepositories } from '@/repositories/createRepositories';
import type { FirebaseClients } from '@/repositories/firebaseClients';
import { androidWidget } from '@/widget/androidWidget';
import { createIosWidget } from '@/widget/iosWidget';
import type { NativeWidget } from '@/widget/nativeWidget';

import { CameraView } from './CameraView';
import { createPermissions } from './createPermissions';
import { fileSystem } from './fileSystem';
import { fileTransfer } from './fileTransfer';
import { GlassView } from './GlassView';
import { GlobeMap } from './GlobeMap';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { createLinks } from './links';
import { locale } from './locale';
import { location } from './location';
import { mediaProcessor } from './mediaProcessor';
import { createNetworkMonitor } from './network';
import { createNotifications } from './notifications';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { systemPermissions } from './systemPermissions';
import { TimePicker } from './TimePicker';
import { VideoPlayer } from './VideoPlayer';
import { viewCapture } from './viewCapture';
import { zipArchive } from './zipArchive';

export interface NativeServices extends Services {
  widget: NativeWidget;
}

/** Call once from an entry file: several adapters add listeners that last as long as the process. */
export function createNativeServices(
  clients: FirebaseClients,
  appInfo: Omit<AppInfo, 'platform'>,
): NativeServices {
  const isIos = Platform.OS === 'ios';
  const storage = createAsyncStorage('fernday');
  const services: Omit<NativeServices, 'pushGateway'> = {
    appInfo: { ...appInfo, platform: isIos ? 'ios' : 'android' },
    appState: appStateMonitor,
    clock: systemClock,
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
    repositories: createRepositories(clients, { fileSystem, fileTransfer }),
    shareSheet,
    splashScreen,
    storage,
    viewCapture,
    widget: isIos ? createIosWidget() : androidWidget,
    zipArchive,
    CameraView,
    GlassView,
    GlobeMap,
    TimePicker,
    VideoPlayer,
  };
  return { ...services, pushGateway: createInboxPushGateway(services) };
}
