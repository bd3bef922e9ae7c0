import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useServices } from '../../platform/ServicesProvider';
import { Screen } from '../Screen';
import { ScreenScrollView } from '../ScreenScrollView';
import { UiProvider } from '../UiProvider';
import { EmptyState } from './EmptyState';

/** Replaces the whole app, store included, so it brings its own providers. */
export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { splash } = useServices();
  useEffect(() => {
    void splash.hide();
  }, [splash]);
  return (
    <UiProvider themePreference="system">
      <Screen>
        <ScreenScrollView>
          <EmptyState
            icon="heart-broken-outline"
            title="Something went wrong"
            message="Threefold ran into a problem. Your saved entries are safe."
            action={{ label: 'Try again', icon: 'refresh', onPress: resetErrorBoundary }}
          />
        </ScreenScrollView>
      </Screen>
    </UiProvider>
  );
}
