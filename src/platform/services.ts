import type { ComponentType } from 'react';

import type { Appearance } from './appearance';
import type { AppReview } from './appReview';
import type { AppSwitcher } from './appSwitcher';
import type { BackgroundFetch } from './backgroundFetch';
import type { CachedImageProps, ImageCache } from './cachedImage';
import type { Clipboard } from './clipboard';
import type { AppConfig } from './config';
import type { CrashReporter } from './crashReporter';
import type { DeviceAuthentication } from './deviceAuthentication';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { Keystore } from './keystore';
import type { KeyValueStorage } from './keyValueStorage';
import type { DeviceLocale } from './locale';
import type { LocalNotifications } from './localNotifications';
import type { MediaPicker } from './mediaPicker';
import type { NetworkStatus } from './network';
import type { PushGatewayFactory } from './pushGateway';
import type { RandomSource } from './random';
import type { ShareSheet } from './shareSheet';
import type { Splash } from './splash';
import type { SystemSettings } from './systemSettings';
import type { TimePickerProps } from './timePicker';
import type { VideoPlayerProps } from './videoPlayer';
import type { ViewCapture } from './viewCapture';

/** Every native capability. An entry point builds one instance and hands it to `<App>`. */
export interface Services {
  appearance: Appearance;
  appReview: AppReview;
  appSwitcher: AppSwitcher;
  backgroundFetch: BackgroundFetch;
  clipboard: Clipboard;
  config: AppConfig;
  crashReporter: CrashReporter;
  createPushGateway: PushGatewayFactory;
  deviceAuthentication: DeviceAuthentication;
  files: FileStore;
  haptics: Haptics;
  imageCache: ImageCache;
  keystore: Keystore;
  locale: DeviceLocale;
  mediaPicker: MediaPicker;
  network: NetworkStatus;
  notifications: LocalNotifications;
  random: RandomSource;
  shareSheet: ShareSheet;
  splash: Splash;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  viewCapture: ViewCapture;
  CachedImage: ComponentType<CachedImageProps>;
  TimePicker: ComponentType<TimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
