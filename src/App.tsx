import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashFallback } from './components/states/CrashFallback';
import { UiProvider } from './components/UiProvider';
import { useAppLock } from './hooks/useAppLock';
import { useUiKey } from './hooks/useUiKey';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './platform/services';
import { ServicesProvider, useServices } from './platform/ServicesProvider';
import { LockScreen } from './screens/Lock/LockScreen';
import { useAppSelector } from './store/hooks';
import { selectThemePreference } from './store/settingsSlice';
import { StoreProvider } from './store/StoreProvider';

function ThemedApp(): ReactElement {
  const { appearance } = useServices();
  const themePreference = useAppSelector(selectThemePreference);
  const isLocked = useAppLock();

  useEffect(() => appearance.setColorScheme(themePreference), [appearance, themePreference]);

  return (
    <UiProvider
      key={useUiKey(isLocked)}
      themePreference={themePreference}
      cover={isLocked ? <LockScreen /> : undefined}
    >
      <RootNavigator />
    </UiProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ErrorBoundary
        FallbackComponent={CrashFallback}
        onError={error => services.crashReporter.reportError(error)}
      >
        <StoreProvider>
          <ThemedApp />
        </StoreProvider>
      </ErrorBoundary>
    </ServicesProvider>
  );
}
