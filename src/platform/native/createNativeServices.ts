import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getCountry, uses24HourClock } from 'react-native-localize';

import { getFirstDayOfWeek } from '../firstDayOfWeek';
import type { Services } from '../services';
import { appReview } from './appReview';
import { appSwitcher } from './appSwitcher';
import { createBackgroundFetch } from './backgroundFetch';
import { CachedImage, imageCache } from './CachedImage';
import { deviceAuthentication } from './deviceAuthentication';
import { deleteTransferFiles, fileStore } from './fileStore';
import { haptics } from './haptics';
import { keystore } from './keystore';
import { createLocalNotifications } from './localNotifications';
import { mediaPicker } from './mediaPicker';
import { createNetworkStatus } from './network';
import { random } from './random';
import { shareSheet } from './shareSheet';
import { TimePicker } from './TimePicker';
import { VideoPlayer } from './VideoPlayer';
import { viewCapture } from './viewCapture';

/** What differs between a release build and a development build. */
type BuildServices = Pick<Services, 'config' | 'crashReporter' | 'createPushGateway'>;

export function createNativeServices(buildServices: BuildServices): Services {
  deleteTransferFiles().catch(buildServices.crashReporter.reportError);
  return {
    ...buildServices,
    appearance: {
      setColorScheme: scheme =>
        Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    },
    appReview,
    appSwitcher,
    backgroundFetch: createBackgroundFetch(buildServices.crashReporter),
    clipboard: { copyText: text => Clipboard.setString(text) },
    deviceAuthentication,
    files: fileStore,
    haptics,
    imageCache,
    keystore,
    locale: { getFirstDayOfWeek: () => getFirstDayOfWeek(getCountry()), uses24HourClock },
    mediaPicker,
    network: createNetworkStatus(),
    notifications: createLocalNotifications(),
    random,
    shareSheet,
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    storage: createAsyncStorage('threefold'),
    systemSettings: { open: () => Linking.openSettings() },
    viewCapture,
    CachedImage,
    TimePicker,
    VideoPlayer,
  };
}
