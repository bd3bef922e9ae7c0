import { version as appVersion } from '../../app.json';
import type { ServerAddresses } from '../../src/platform/config';
import type { AuthenticationResult } from '../../src/platform/deviceAuthentication';
import { getFirstDayOfWeek } from '../../src/platform/firstDayOfWeek';
import type { Services } from '../../src/platform/services';
import { BrowserCachedImage, BrowserTimePicker, BrowserVideoPlayer } from './browserComponents';
import { browserFileStore } from './browserFileStore';
import { browserImageCache } from './browserMediaCache';
import { browserMediaPicker } from './browserMediaPicker';
import { createBrowserNetwork } from './browserNetwork';
import { browserNotifications } from './browserNotifications';
import { browserShareSheet, browserViewCapture } from './browserSharing';
import { browserKeystore, browserStorage } from './browserStorage';
import { createPrintingPushGateway } from './FakePushGateway';
import { isSwitchOn } from './previewSwitches';

const BACKGROUND_FETCH_INTERVAL_MS = 15 * 60 * 1000;

async function simulateAuthentication(): Promise<AuthenticationResult> {
  if (isSwitchOn('noPasscode')) {
    return 'unavailable';
  }
  return isSwitchOn('authenticationCancelled') ? 'cancelled' : 'authenticated';
}

/** Capabilities that a browser has no equivalent for print a line to its console. */
export function createPreviewServices(addresses: ServerAddresses): Services {
  return {
    appearance: { setColorScheme: scheme => console.debug(`[appearance] ${scheme}`) },
    appReview: { requestReview: async () => console.info('[review] requested') },
    appSwitcher: { setContentHidden: isHidden => console.debug(`[switcher] hidden=${isHidden}`) },
    backgroundFetch: { registerTask: task => setInterval(task, BACKGROUND_FETCH_INTERVAL_MS) },
    clipboard: { copyText: text => navigator.clipboard.writeText(text).catch(console.warn) },
    config: { ...addresses, appVersion },
    crashReporter: { reportError: console.error },
    createPushGateway: createPrintingPushGateway,
    deviceAuthentication: { authenticate: simulateAuthentication },
    files: browserFileStore,
    haptics: { trigger: effect => console.debug(`[haptics] ${effect}`) },
    imageCache: browserImageCache,
    keystore: browserKeystore,
    locale: {
      getFirstDayOfWeek: () =>
        getFirstDayOfWeek(new Intl.Locale(getTimeFormat().locale).maximize().region ?? ''),
      uses24HourClock: () => !getTimeFormat().hour12,
    },
    mediaPicker: browserMediaPicker,
    network: createBrowserNetwork(),
    notifications: browserNotifications,
    random: { getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)) },
    shareSheet: browserShareSheet,
    splash: { hide: async () => console.debug('[splash] hidden') },
    storage: browserStorage,
    systemSettings: { open: async () => console.info('[settings] opened') },
    viewCapture: browserViewCapture,
    CachedImage: BrowserCachedImage,
    TimePicker: BrowserTimePicker,
    VideoPlayer: BrowserVideoPlayer,
  };
}

function getTimeFormat(): Intl.ResolvedDateTimeFormatOptions {
  return new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
}
