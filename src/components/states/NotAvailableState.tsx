import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

/** The one state for hidden and deleted content, so that it does not reveal which applies. */
export function NotAvailableState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      title="This isn't available"
      message="It may have been removed, or it isn't shared with you."
      action={{ label: 'Go back', variant: 'tonal', onPress: navigation.goBack }}
    />
  );
}
