import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { AuthenticationResult, DeviceAuthentication } from '../deviceAuthentication';

const SERVICE = 'app.threefold.appLock';

async function selectAccessControl(): Promise<ACCESS_CONTROL | null> {
  if (await isPasscodeAuthAvailable()) {
    return Platform.OS === 'ios'
      ? ACCESS_CONTROL.USER_PRESENCE
      : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
  }
  // Before Android 11, the library's prompt accepts only biometrics.
  return (await getSupportedBiometryType()) ? ACCESS_CONTROL.BIOMETRY_ANY : null;
}

/**
 * Shows one prompt: iOS asks on the read, and Android on the write, which also authorizes the read.
 * The item is created anew because removing the passcode invalidates its key for good.
 */
async function readProtectedItem(promptTitle: string): Promise<AuthenticationResult> {
  const accessControl = await selectAccessControl();
  if (accessControl === null) {
    return 'unavailable';
  }
  const options = { service: SERVICE, accessControl, authenticationPrompt: { title: promptTitle } };
  await resetGenericPassword({ service: SERVICE });
  await setGenericPassword('appLock', 'unlocked', {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Named, because the library otherwise falls back to a cipher that needs no authentication.
    storage: STORAGE_TYPE.AES_GCM,
  });
  return (await getGenericPassword(options)) ? 'authenticated' : 'failed';
}

export const deviceAuthentication: DeviceAuthentication = {
  authenticate: promptTitle =>
    readProtectedItem(promptTitle).catch(({ code }: { code?: string }) =>
      code === ERROR_CODE.AUTH_CANCELED ? 'cancelled' : 'failed',
    ),
};
