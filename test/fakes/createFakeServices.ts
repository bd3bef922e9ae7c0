import { randomBytes } from 'node:crypto';

import { FakeNetwork } from '../../dev/standIns/FakeNetwork';
import { FakePushGateway } from '../../dev/standIns/FakePushGateway';
import type { AppConfig } from '../../src/platform/config';
import type { DeviceAuthentication } from '../../src/platform/deviceAuthentication';
import type { DeviceLocale } from '../../src/platform/locale';
import type { MediaPicker } from '../../src/platform/mediaPicker';
import type { Services } from '../../src/platform/services';
import type { ShareSheet } from '../../src/platform/shareSheet';
import type { ViewCapture } from '../../src/platform/viewCapture';
import { createMock } from './createMock';
import { FakeCachedImage, FakeTimePicker, FakeVideoPlayer } from './fakeComponents';
import { FakeFileStore } from './FakeFileStore';
import { FakeKeystore } from './FakeKeystore';
import { FakeNotifications } from './FakeNotifications';
import { FakeStorage } from './FakeStorage';

export type FakeServices = ReturnType<typeof createFakeServices>;

/**
 * One device. Capabilities with state are in-memory fakes and the rest are Jest mocks.
 * To simulate a restart, start a second app with the same instance.
 */
export function createFakeServices(config: Partial<AppConfig> = {}) {
  const pushGateway = new FakePushGateway(() => {});
  const services = {
    appearance: { setColorScheme: jest.fn() },
    appReview: { requestReview: jest.fn(async () => {}) },
    appSwitcher: { setContentHidden: jest.fn() },
    backgroundFetch: { registerTask: jest.fn<void, [task: () => Promise<void>]>() },
    clipboard: { copyText: jest.fn() },
    config: {
      apiUrl: 'https://threefold.invalid',
      socketUrl: 'https://threefold.invalid',
      appVersion: '1.0.0',
      ...config,
    },
    crashReporter: { reportError: jest.fn() },
    createPushGateway: backend => pushGateway.connect(backend),
    deviceAuthentication: {
      authenticate: createMock<DeviceAuthentication['authenticate']>(async () => 'authenticated'),
    },
    files: new FakeFileStore(),
    haptics: { trigger: jest.fn() },
    imageCache: { clear: jest.fn(async () => {}) },
    keystore: new FakeKeystore(),
    locale: {
      getFirstDayOfWeek: createMock<DeviceLocale['getFirstDayOfWeek']>(() => 0),
      uses24HourClock: jest.fn(() => false),
    },
    mediaPicker: {
      pickMedia: createMock<MediaPicker['pickMedia']>(async () => ({ status: 'cancelled' })),
      isOpen: jest.fn(() => false),
    },
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    random: { getBytes: byteCount => Uint8Array.from(randomBytes(byteCount)) },
    shareSheet: { shareFile: createMock<ShareSheet['shareFile']>(async () => 'shared') },
    splash: { hide: jest.fn(async () => {}) },
    storage: new FakeStorage(),
    systemSettings: { open: jest.fn(async () => {}) },
    viewCapture: {
      capturePng: createMock<ViewCapture['capturePng']>(async () => 'file:///captures/view.png'),
    },
    CachedImage: FakeCachedImage,
    TimePicker: FakeTimePicker,
    VideoPlayer: FakeVideoPlayer,
  } satisfies Services;
  return { ...services, pushGateway };
}
