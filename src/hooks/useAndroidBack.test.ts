import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from './useAndroidBack';

test('a re-render does not take Back from a caller that mounted later', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onLockScreenBack = jest.fn();
  const sheet = renderHook(useAndroidBack, { initialProps: jest.fn() });
  renderHook(useAndroidBack, { initialProps: onLockScreenBack });

  sheet.rerender(jest.fn());
  // Android calls the newest listener first.
  const [, handleBack] = addListener.mock.lastCall!;
  (handleBack as () => boolean)();

  expect(onLockScreenBack).toHaveBeenCalledTimes(1);
});
