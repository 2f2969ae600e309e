import type { AppProcess } from '@/app/startProcess';
import type { Services } from '@/lib/services';
import type { Clock } from '@/platform/clock';
import type { LocalNotification } from '@/platform/notifications';
import type { PermissionName, PermissionStatus } from '@/platform/permissions';

import type { SimulatedCamera } from '../camera/simulatedCamera';
import type { BlobFileSystem } from '../services/fileSystem';
import type { PreviewWidget } from '../widget/previewWidget';
import type { Device } from './device';
import type { TrafficMeter } from './trafficMeter';

/** The query parameter whose `fernday://` URL launches the app. */
export const LAUNCH_URL_PARAMETER = 'url';

/** The query parameter that starts the phone on its home screen, without the app's process. */
export const APP_CLOSED_PARAMETER = 'closed';

/** Dispatched on the parent window when `window.phone` is set. */
export const PHONE_READY_EVENT = 'phoneready';

/** Operates the simulated phone. The control panel and the end-to-end tests both use it. */
export interface PhoneController {
  camera: SimulatedCamera;
  /** The system's clock, whose timers also fire while the app is suspended. */
  clock: Clock;
  device: Device;
  fileSystem: BlobFileSystem;
  services: Services;
  trafficMeter: TrafficMeter;
  widget: PreviewWidget;
  /** Signs in without an e-mailed code, which only the Auth emulator allows. */
  signIn(userId: string): Promise<void>;
  changePermission(name: PermissionName, status: PermissionStatus): void;
  /** Returns the app's process, which the first call starts. */
  getProcess(): AppProcess;
  /** Leaves the app, then ends its process by reloading the page. */
  quitApp(): void;
  /** Closes the session and its listeners. The phone is unusable until the page reloads. */
  shutDown(): void;
  runBackgroundTask(): Promise<void>;
  showHomeScreen(): void;
  openApp(): void;
  openUrl(url: string): void;
  openNotification(notification: LocalNotification): void;
}

declare global {
  interface Window {
    phone: PhoneController;
  }
}
