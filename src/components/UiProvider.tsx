import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider, type ThemePreference } from '../theme/ThemeProvider';
import { DialogProvider } from './overlays/DialogProvider';
import { SheetProvider } from './overlays/SheetProvider';
import { ToastProvider } from './overlays/ToastProvider';

interface UiProviderProps {
  themePreference: ThemePreference;
  /** Replaces `children` and their sheets, dialogs and toasts, all of which keep their state. */
  cover?: ReactElement;
  children: ReactNode;
}

/** Everything that the shared components need above them. */
export function UiProvider({ themePreference, cover, children }: UiProviderProps): ReactElement {
  const isCovered = cover !== undefined;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider preference={themePreference}>
            <View
              collapsable={false}
              aria-hidden={isCovered}
              style={[styles.content, isCovered && styles.covered]}
            >
              <ToastProvider>
                <DialogProvider isHidden={isCovered}>
                  <SheetProvider>{children}</SheetProvider>
                </DialogProvider>
              </ToastProvider>
            </View>
            {isCovered && (
              <View style={StyleSheet.absoluteFill}>
                <DialogProvider>{cover}</DialogProvider>
              </View>
            )}
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views, and with them each scroll position.
  covered: { opacity: 0, pointerEvents: 'none' },
});
