import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** React Native's codegen reads this file. `AppSwitcherModule.kt` implements it. */
export interface Spec extends TurboModule {
  setContentHidden(isHidden: boolean): void;
}

export const androidAppSwitcher = TurboModuleRegistry.get<Spec>('AppSwitcherAndroid');
