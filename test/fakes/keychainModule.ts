import { NativeModules } from 'react-native';

/** The native half of react-native-keychain. Import this file before the library. */
export const keychainModule = {
  getGenericPasswordForOptions: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};

NativeModules.RNKeychainManager = keychainModule;
