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

/** Dispatched on the parent window when `window.phone` is set. */
export const PHONE_READY_EVENT = 'phoneready';

/** The performance mark at which the bundle has loaded and the app starts. */
export const APP_START_MARK = 'app-start';

/** Operates the simulated phone. The control panel and the end-to-end tests both use it. */
export interface PhoneController {
  camera: SimulatedCamera;
  clock: Clock;
  device: Device;
  fileSystem: BlobFileSystem;
  services: Services;
  trafficMeter: TrafficMeter;
  widget: PreviewWidget;
  /** Signs in without an e-mailed code, which only the Auth emulator allows. */
  signIn(userId: string): Promise<void>;
  changePermission(name: PermissionName, status: PermissionStatus): void;
  /** Unmounts the app until the page reloads. */
  quitApp(): void;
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
