import Clipboard from '@react-native-clipboard/clipboard';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Appearance, Platform, Settings } from 'react-native';
import FastImage from 'react-native-fast-image';
import { trigger } from 'react-native-haptic-feedback';
import InAppReview from 'react-native-in-app-review';
import { getCountry } from 'react-native-localize';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { fakeBlobUtil, files } from '../../../test/fakes/fakeBlobUtil';
import { createNativeServices } from './createNativeServices';
import { androidAppSwitcher } from './NativeAppSwitcherAndroid';

jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { set: jest.fn() } }));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-blob-util', () => require('../../../test/fakes/fakeBlobUtil').fakeBlobUtil);
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-fast-image', () =>
  Object.assign((props: object) => require('react').createElement('FastImage', props), {
    clearDiskCache: jest.fn(),
    clearMemoryCache: jest.fn(),
  }),
);
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-in-app-review', () => ({ RequestInAppReview: jest.fn() }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({ getCountry: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('./NativeAppSwitcherAndroid', () => ({
  androidAppSwitcher: { setContentHidden: jest.fn() },
}));

const { config, crashReporter, createPushGateway } = createFakeServices();
const services = createNativeServices({ config, crashReporter, createPushGateway });
const source = { uri: 'https://threefold.invalid/media/1', headers: { Authorization: 'Bearer a' } };

describe.each(['CachedImage', 'VideoPlayer'] as const)('%s', name => {
  const MediaComponent = services[name];

  test('sends the headers', () => {
    render(<MediaComponent {...source} testID="media" />);

    expect(screen.getByTestId('media').props.source).toMatchObject(source);
  });

  test('reports a failed load', () => {
    const onError = jest.fn();
    render(<MediaComponent {...source} testID="media" onError={onError} />);

    screen.getByTestId('media').props.onError();

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

test('an image is cached under a key that omits the access token', () => {
  render(<services.CachedImage {...source} testID="media" />);

  expect(screen.getByTestId('media').props.source.cacheKey).toBe(source.uri);
});

test('clearing the image cache clears memory and disk', async () => {
  await services.imageCache.clear();

  expect(FastImage.clearMemoryCache).toHaveBeenCalled();
  expect(FastImage.clearDiskCache).toHaveBeenCalled();
});

test.each([
  [{ success: true, message: 'mail' }, 'shared'],
  [{ success: false, message: '', dismissedAction: true }, 'dismissed'],
])('the share result %j is %s', async (result, expectedOutcome) => {
  jest.mocked(Share.open).mockResolvedValue(result);
  const file = { uri: 'file:///cache/entry.png', mimeType: 'image/png' };

  await expect(services.shareSheet.shareFile(file)).resolves.toBe(expectedOutcome);
  expect(Share.open).toHaveBeenCalledWith({
    url: file.uri,
    type: 'image/png',
    failOnCancel: false,
  });
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the color scheme %s is set as %s', (colorScheme, expectedValue) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  services.appearance.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedValue);
});

function captureView(libraryResult: string) {
  files.set('/external/view.png', Buffer.from('image'));
  jest.mocked(captureRef).mockResolvedValue(libraryResult);
  return services.viewCapture.capturePng({ current: null });
}

test.each(['/external/view.png', 'file:///external/view.png'])(
  'the capture %s moves to the cache directory, from which Android can share',
  async libraryResult => {
    const uri = await captureView(libraryResult);

    expect(uri).toMatch(/^file:\/\/\/cache\/.+\.png$/);
    expect([...files.keys()]).toEqual([uri.replace('file://', '')]);
  },
);

test('clearing the files deletes the captured image', async () => {
  await captureView('/external/view.png');

  await services.files.clear();

  expect(files.size).toBe(0);
});

test('a review request resolves on a device without a store', async () => {
  jest.mocked(InAppReview.RequestInAppReview).mockRejectedValue(new Error('no Google Play'));

  await expect(services.appReview.requestReview()).resolves.toBeUndefined();
  expect(InAppReview.RequestInAppReview).toHaveBeenCalled();
});

test('hiding content on iOS sets the user default that the scene delegate reads', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  services.appSwitcher.setContentHidden(true);

  expect(Settings.set).toHaveBeenCalledWith({ hidesContentInAppSwitcher: true });
});

test('hiding content on Android calls the native module', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  services.appSwitcher.setContentHidden(true);

  expect(androidAppSwitcher?.setContentHidden).toHaveBeenCalledWith(true);
});

test.each([
  ['US', 0],
  ['DE', 1],
  ['MV', 5],
  ['EG', 6],
  ['', 1],
])('the week in country "%s" starts on day %d', (countryCode, expectedDay) => {
  jest.mocked(getCountry).mockReturnValue(countryCode);

  expect(services.locale.getFirstDayOfWeek()).toBe(expectedDay);
});

test('starting deletes a download that the previous run left', async () => {
  await fakeBlobUtil.fs.mkdir('/cache/downloads');
  files.set('/cache/downloads/journal.zip', Buffer.from('journal'));

  createNativeServices({ config, crashReporter, createPushGateway });

  await waitFor(() => expect(files.size).toBe(0));
});

test('storage returns what was stored, and null for an absent key', async () => {
  await services.storage.setItem('drafts', 'ciphertext');

  await expect(services.storage.getItem('drafts')).resolves.toBe('ciphertext');
  await expect(services.storage.getItem('absent')).resolves.toBeNull();
});

test('random bytes have the requested length and differ between calls', () => {
  const bytes = services.random.getBytes(32);

  expect(bytes).toHaveLength(32);
  expect(services.random.getBytes(32)).not.toEqual(bytes);
});

test("the success haptic is the system's success notification", () => {
  services.haptics.trigger('success');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});

test('copied text reaches the clipboard', () => {
  services.clipboard.copyText('Thank you');

  expect(Clipboard.setString).toHaveBeenCalledWith('Thank you');
});
