import type { ComponentType } from 'react';

import type { AppStateMonitor } from '@/platform/appState';
import type { BackgroundScheduler } from '@/platform/backgroundScheduler';
import type { CameraViewProps } from '@/platform/camera';
import type { Clock } from '@/platform/clock';
import type { DeviceAuth } from '@/platform/deviceAuth';
import type { DocumentPicker } from '@/platform/documentPicker';
import type { FileSystem } from '@/platform/fileSystem';
import type { FileTransfer } from '@/platform/fileTransfer';
import type { GlassViewProps } from '@/platform/glassView';
import type { Haptics } from '@/platform/haptics';
import type { ImagePicker } from '@/platform/imagePicker';
import type { Links } from '@/platform/links';
import type { LocaleSettings } from '@/platform/locale';
import type { LocationProvider } from '@/platform/location';
import type { Logger } from '@/platform/logger';
import type { MediaProcessor } from '@/platform/mediaProcessor';
import type { NetworkMonitor } from '@/platform/network';
import type { Notifications } from '@/platform/notifications';
import type { Permissions } from '@/platform/permissions';
import type { PhotoLibrary } from '@/platform/photoLibrary';
import type { PushGateway } from '@/platform/pushGateway';
import type { ScreenAwake } from '@/platform/screenAwake';
import type { ScreenPrivacy } from '@/platform/screenPrivacy';
import type { ScreenReader } from '@/platform/screenReader';
import type { ShareSheet } from '@/platform/shareSheet';
import type { SplashScreen } from '@/platform/splashScreen';
import type { KeyValueStorage } from '@/platform/storage';
import type { TimePickerProps } from '@/platform/timePicker';
import type { VideoPlayerProps } from '@/platform/videoPlayer';
import type { ViewCapture } from '@/platform/viewCapture';
import type { HomeScreenWidget } from '@/platform/widget';
import type { WorldMapProps } from '@/platform/worldMap';
import type { ZipArchive } from '@/platform/zipArchive';
import type { Repositories } from '@/repositories/createRepositories';

export interface AppInfo {
  version: string;
  platform: 'ios' | 'android';
  supportEmail: string;
  /** The part of an invite link before `/invite/`. */
  inviteOrigin: string;
}

/** Everything that needs a phone or a server. Each entry point builds one. */
export interface Services {
  appInfo: AppInfo;
  appState: AppStateMonitor;
  backgroundScheduler: BackgroundScheduler;
  clock: Clock;
  deviceAuth: DeviceAuth;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  imagePicker: ImagePicker;
  links: Links;
  locale: LocaleSettings;
  location: LocationProvider;
  logger: Logger;
  mediaProcessor: MediaProcessor;
  network: NetworkMonitor;
  notifications: Notifications;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  pushGateway: PushGateway;
  repositories: Repositories;
  screenAwake: ScreenAwake;
  screenPrivacy: ScreenPrivacy;
  screenReader: ScreenReader;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  viewCapture: ViewCapture;
  widget: HomeScreenWidget;
  zipArchive: ZipArchive;
  CameraView: ComponentType<CameraViewProps>;
  GlassView: ComponentType<GlassViewProps>;
  WorldMap: ComponentType<WorldMapProps>;
  TimePicker: ComponentType<TimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
