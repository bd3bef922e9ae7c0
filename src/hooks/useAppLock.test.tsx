import { act, renderHookAsync } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';
import { Provider } from 'react-redux';

import { emitAppState } from '../../test/emitAppState';
import { startTestStore } from '../../test/startTestStore';
import { ServicesProvider } from '../platform/ServicesProvider';
import { appLockToggled, appUnlocked } from '../store/appLockSlice';
import { ACTIVITY_STOPPED_EVENT, SYSTEM_UI_TIMEOUT_MS, useAppLock } from './useAppLock';

async function renderUnlockedHook(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const { services, store } = await startTestStore();
  store.dispatch(appLockToggled(true));
  store.dispatch(appUnlocked());
  const { result } = await renderHookAsync(useAppLock, {
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesProvider>
    ),
  });
  return {
    isLocked: () => result.current,
    openPicker: () => services.mediaPicker.isOpen.mockReturnValue(true),
  };
}

function setAppState(appState: AppStateStatus) {
  return act(async () => emitAppState(appState));
}

async function stopActivity() {
  await setAppState('background');
  await act(async () => DeviceEventEmitter.emit(ACTIVITY_STOPPED_EVENT));
}

async function returnAfterTimeout() {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + SYSTEM_UI_TIMEOUT_MS);
  await setAppState('active');
  clock.mockRestore();
}

describe('on Android', () => {
  test('leaving the app locks it', async () => {
    const { isLocked } = await renderUnlockedHook('android');

    await stopActivity();

    expect(isLocked()).toBe(true);
  });

  test('a system dialog above the app does not lock', async () => {
    const { isLocked } = await renderUnlockedHook('android');

    await setAppState('background');
    await setAppState('active');

    expect(isLocked()).toBe(false);
  });

  test('a system dialog that stays open past the timeout locks', async () => {
    const { isLocked } = await renderUnlockedHook('android');
    await setAppState('background');

    await returnAfterTimeout();

    expect(isLocked()).toBe(true);
  });

  test('returning from the photo picker does not lock', async () => {
    const { isLocked, openPicker } = await renderUnlockedHook('android');
    openPicker();

    await stopActivity();
    await setAppState('active');

    expect(isLocked()).toBe(false);
  });

  test('a photo picker that stays open past the timeout locks', async () => {
    const { isLocked, openPicker } = await renderUnlockedHook('android');
    openPicker();
    await stopActivity();

    await returnAfterTimeout();

    expect(isLocked()).toBe(true);
  });
});

test('on iOS, leaving with the photo picker open locks', async () => {
  const { isLocked, openPicker } = await renderUnlockedHook('ios');
  openPicker();

  await setAppState('background');

  expect(isLocked()).toBe(true);
});
