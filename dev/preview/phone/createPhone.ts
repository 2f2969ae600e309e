import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';

import { createInboxPushGateway } from '@/lib/push/createInboxPushGateway';
import type { Services } from '@/lib/services';
import { createEmitter } from '@/lib/tasks/emitter';
import { createTileMap } from '@/map/createTileMap';
import { createRepositories } from '@/repositories/createRepositories';

import { version } from '../../../package.json';
import { createEmulatorClients } from '../../emulatorClients';
import { getEmulatorPorts } from '../../emulators/ports';
import { createCameraView } from '../camera/createCameraView';
import { createSimulatedCamera } from '../camera/simulatedCamera';
import type { PreviewConfig } from '../previewConfig';
import { createMovableClock } from '../services/clock';
import { createDeviceServices } from '../services/deviceServices';
import { openFileSystem } from '../services/fileSystem';
import { createFileTransfer } from '../services/fileTransfer';
import { GlassView } from '../services/GlassView';
import { createImagePicker } from '../services/imagePicker';
import { createLinks } from '../services/links';
import { createMediaProcessor } from '../services/mediaProcessor';
import { createNotifications } from '../services/notifications';
import { createShareSheet } from '../services/shareSheet';
import { TimePicker } from '../services/TimePicker';
import { VideoPlayer } from '../services/VideoPlayer';
import { createViewCapture } from '../services/viewCapture';
import { createZipArchive } from '../services/zipArchive';
import { createPreviewWidget } from '../widget/previewWidget';
import { changePermission, createDevice } from './device';
import { simulateNetworkConditions } from './networkConditions';
import type { PhoneController } from './phoneController';
import { startTrafficMeter } from './trafficMeter';

/** Creates a browser stand-in for every service, connected to the emulators. */
export async function createPhone(config: PreviewConfig): Promise<PhoneController> {
  const device = createDevice();
  const trafficMeter = startTrafficMeter(getEmulatorPorts(config.portOffset));
  simulateNetworkConditions(device);

  const clients = createEmulatorClients(browserLocalPersistence, config.portOffset);
  const clock = createMovableClock(device);
  const fileSystem = await openFileSystem(device);
  const fileTransfer = createFileTransfer(fileSystem);
  const repositories = createRepositories(clients, { fileSystem, fileTransfer });
  const camera = createSimulatedCamera(device, fileSystem, config.sceneUrls);
  const linkTaps = createEmitter<string>();
  const notificationTaps = createEmitter<string>();
  const widget = createPreviewWidget();

  const services: Omit<Services, 'pushGateway'> = {
    ...createDeviceServices(device),
    appInfo: { version, platform: 'ios', supportEmail: 'support@fernday.test' },
    clock,
    fileSystem,
    fileTransfer,
    haptics: { playEffect() {} },
    imagePicker: createImagePicker(fileSystem),
    links: createLinks(device, linkTaps),
    logger: console,
    mediaProcessor: createMediaProcessor(fileSystem),
    notifications: createNotifications(device, clock, notificationTaps),
    repositories,
    shareSheet: createShareSheet(device, fileSystem),
    storage: createAsyncStorage('fernday'),
    viewCapture: createViewCapture(fileSystem),
    widget,
    zipArchive: createZipArchive(fileSystem),
    CameraView: createCameraView(camera),
    GlassView,
    GlobeMap: createTileMap('/map-tiles'),
    TimePicker,
    VideoPlayer,
  };

  const openApp = (): void => device.systemUi.setState({ foreground: 'app', banner: null });

  return {
    camera,
    clock,
    device,
    fileSystem,
    services: { ...services, pushGateway: createInboxPushGateway(services) },
    trafficMeter,
    widget,
    openApp,
    changePermission: (name, status) => changePermission(device, name, status),
    quitApp: () => device.systemUi.setState({ isAppRunning: false }),
    showHomeScreen: () => device.systemUi.setState({ foreground: 'home-screen' }),

    async signIn(userId) {
      await clients.auth.signOut();
      await signInWithCustomToken(clients.auth, JSON.stringify({ uid: userId }));
    },

    openUrl(url) {
      openApp();
      linkTaps.emit(url);
    },

    openNotification({ url }) {
      openApp();
      notificationTaps.emit(url);
    },
  };
}
