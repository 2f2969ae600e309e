import type { ComponentType } from 'react';

import type { Repositories } from '@/repositories/createRepositories';

import type { AppStateMonitor } from './appState';
import type { CameraViewProps } from './camera';
import type { Clock } from './clock';
import type { FileSystem } from './fileSystem';
import type { FileTransfer } from './fileTransfer';
import type { GlassViewProps } from './glassView';
import type { GlobeMapProps } from './globeMap';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { Links } from './links';
import type { LocaleSettings } from './locale';
import type { LocationProvider } from './location';
import type { Logger } from './logger';
import type { MediaProcessor } from './mediaProcessor';
import type { NetworkMonitor } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { PushGateway } from './pushGateway';
import type { ShareSheet } from './shareSheet';
import type { SplashScreen } from './splashScreen';
import type { KeyValueStorage } from './storage';
import type { TimePickerProps } from './timePicker';
import type { VideoPlayerProps } from './videoPlayer';
import type { ViewCapture } from './viewCapture';
import type { HomeScreenWidget } from './widget';
import type { ZipArchive } from './zipArchive';

export interface AppInfo {
  version: string;
  platform: 'ios' | 'android';
  supportEmail: string;
}

/** Everything that needs a phone or a server. Each entry point builds one and passes it to `App`. */
export interface Services {
  appInfo: AppInfo;
  appState: AppStateMonitor;
  clock: Clock;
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
  pushGateway: PushGateway;
  repositories: Repositories;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  viewCapture: ViewCapture;
  widget: HomeScreenWidget;
  zipArchive: ZipArchive;
  CameraView: ComponentType<CameraViewProps>;
  GlassView: ComponentType<GlassViewProps>;
  GlobeMap: ComponentType<GlobeMapProps>;
  TimePicker: ComponentType<TimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
