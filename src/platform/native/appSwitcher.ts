import { Platform, Settings } from 'react-native';

import type { AppSwitcher } from '../appSwitcher';
import { androidAppSwitcher } from './NativeAppSwitcherAndroid';

// Both platforms do this natively: a React render can finish after the system takes its snapshot.
export const appSwitcher: AppSwitcher = {
  setContentHidden(isHidden) {
    if (Platform.OS === 'ios') {
      // SceneDelegate.swift reads this key from UserDefaults.
      Settings.set({ hidesContentInAppSwitcher: isHidden });
    } else {
      androidAppSwitcher?.setContentHidden(isHidden);
    }
  },
};
