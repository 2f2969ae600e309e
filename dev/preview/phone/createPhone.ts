import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { once } from 'es-toolkit/function';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';

import { type AppProcess, startProcess } from '@/app/startProcess';
import { createInboxPushGateway } from '@/lib/push/createInboxPushGateway';
import type { Services } from '@/lib/services';
import { createEmitter, type Emitter } from '@/lib/tasks/emitter';
import { createTileMap } from '@/map/createTileMap';
import { createRepositories } from '@/repositories/createRepositories';

import { version } from '../../../package.json';
import { createEmulatorClients } from '../../emulatorClients';
import { getEmulatorPorts, getFunctionsUrl } from '../../emulators/ports';
import { createSuspendableClock } from '../../suspension';
import { createCameraView } from '../camera/createCameraView';
import { createSimulatedCamera } from '../camera/simulatedCamera';
import type { PreviewConfig } from '../previewConfig';
import { createBackgroundScheduler } from '../services/backgroundScheduler';
import { createMovableClock } from '../services/clock';
import { createDeviceServices } from '../services/deviceServices';
import { createDocumentPicker, createImagePicker } from '../services/filePickers';
import { openFileSystem } from '../services/fileSystem';
import { createFileTransfer } from '../services/fileTransfer';
import { GlassView } from '../services/GlassView';
import { createLinks } from '../services/links';
import { createMediaProcessor } from '../services/mediaProcessor';
import { createNotifications } from '../services/notifications';
import { createShareSheet } from '../services/shareSheet';
import { TimePicker } from '../services/TimePicker';
import { VideoPlayer } from '../services/VideoPlayer';
import { createViewCapture } from '../services/viewCapture';
import { createZipArchive } from '../services/zipArchive';
import { createPreviewWidget } from '../widget/previewWidget';
import { changePermission, createDevice, createSuspension } from './device';
import { simulateNetworkConditions } from './networkConditions';
import {
  APP_CLOSED_PARAMETER,
  LAUNCH_URL_PARAMETER,
  type PhoneController,
} from './phoneController';
import { startTrafficMeter } from './trafficMeter';

/** The time that a user needs to reach the app switcher and remove the app. */
const QUIT_DELAY_MS = 1_000;

/** Creates a browser stand-in for every service, connected to the emulators. */
export async function createPhone(config: PreviewConfig): Promise<PhoneController> {
  const device = createDevice(!new URLSearchParams(location.search).has(APP_CLOSED_PARAMETER));
  const suspension = createSuspension(device);
  const trafficMeter = startTrafficMeter(getEmulatorPorts(config.portOffset));
  simulateNetworkConditions(device, suspension);

  const clients = createEmulatorClients(browserLocalPersistence, config.portOffset);
  const clock = createMovableClock(device);
  const fileSystem = await openFileSystem(device);
  const fileTransfer = createFileTransfer(fileSystem);
  const repositories = createRepositories(clients, { fileSystem, fileTransfer });
  const camera = createSimulatedCamera(device, fileSystem, config.sceneUrls);
  const linkTaps = createEmitter<string>();
  const notificationTaps = createEmitter<string>();
  const shareSheet = createShareSheet(device, fileSystem);
  const widget = createPreviewWidget();
  const deviceServices = createDeviceServices(device);
  const getProcess = once((): AppProcess => startProcess(services));
  const backgroundScheduler = createBackgroundScheduler(
    device,
    { ...deviceServices, clock },
    getProcess,
  );

  const baseServices: Omit<Services, 'pushGateway'> = {
    ...deviceServices,
    appInfo: {
      version,
      platform: 'ios',
      supportEmail: 'support@fernday.test',
      inviteOrigin: getFunctionsUrl(config.portOffset),
    },
    backgroundScheduler,
    clock: createSuspendableClock(clock, suspension),
    fileSystem,
    fileTransfer,
    documentPicker: createDocumentPicker(fileSystem),
    haptics: { playEffect() {} },
    imagePicker: createImagePicker(fileSystem),
    links: createLinks(device, linkTaps),
    logger: console,
    mediaProcessor: createMediaProcessor(fileSystem),
    notifications: createNotifications(device, clock, notificationTaps),
    photoLibrary: { saveMedia: shareSheet.saveFile },
    repositories,
    screenReader: { focusView() {} },
    shareSheet,
    storage: createAsyncStorage('fernday'),
    viewCapture: createViewCapture(fileSystem),
    widget,
    zipArchive: createZipArchive(fileSystem),
    CameraView: createCameraView(camera),
    GlassView,
    WorldMap: createTileMap('/map-tiles'),
    TimePicker,
    VideoPlayer,
  };
  const services: Services = { ...baseServices, pushGateway: createInboxPushGateway(baseServices) };

  const showHomeScreen = (): void => device.systemUi.setState({ foreground: 'home-screen' });
  const openApp = (): void =>
    device.systemUi.setState({ foreground: 'app', banner: null, isAppMounted: true });

  function openAppWithUrl(taps: Emitter<string>, url: string): void {
    if (device.systemUi.getState().isAppMounted) {
      openApp();
      taps.emit(url);
    } else {
      location.replace(`/?${new URLSearchParams({ [LAUNCH_URL_PARAMETER]: url })}`);
    }
  }

  return {
    camera,
    clock,
    device,
    fileSystem,
    services,
    trafficMeter,
    widget,
    openApp,
    changePermission: (name, status) => changePermission(device, name, status),
    getProcess,
    showHomeScreen,
    runBackgroundTask: backgroundScheduler.runTask,
    openUrl: url => openAppWithUrl(linkTaps, url),
    openNotification: ({ url }) => openAppWithUrl(notificationTaps, url),

    async signIn(userId) {
      await clients.auth.signOut();
      await signInWithCustomToken(clients.auth, JSON.stringify({ uid: userId }));
    },

    quitApp() {
      showHomeScreen();
      setTimeout(() => location.replace(`/?${APP_CLOSED_PARAMETER}`), QUIT_DELAY_MS);
    },

    shutDown() {
      // A suspended app could not tell the server to remove its listeners.
      device.systemUi.setState({ foreground: 'app', isAppMounted: false });
      getProcess().stop();
    },
  };
}
