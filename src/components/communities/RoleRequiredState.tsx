import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { ScreenScrollView } from '../ScreenScrollView';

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
