import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenScrollView } from '../ScreenScrollView';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';

/** For a user who has lost their role since a screen, or the notification for it, appeared. */
export function RoleRequiredState(texts: Pick<EmptyStateProps, 'title' | 'message'>): ReactElement {
  const { goBack } = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        {...texts}
        icon="shield-lock-outline"
        action={{ label: 'Go back', variant: 'tonal', onPress: goBack }}
      />
    </ScreenScrollView>
  );
}
