import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider, type ThemePreference } from '../theme/ThemeProvider';
import { DialogProvider } from './DialogProvider';
import { ToastProvider } from './ToastProvider';

interface UiProviderProps {
  themePreference: ThemePreference;
  children: ReactNode;
}

/** Everything that the shared components need above them. */
export function UiProvider({ themePreference, children }: UiProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider preference={themePreference}>
            <ToastProvider>
              <DialogProvider>
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              </DialogProvider>
            </ToastProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
