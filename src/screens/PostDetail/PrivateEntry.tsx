import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { PostCard } from '../../components/social/PostCard';
import { EmptyState } from '../../components/states/EmptyState';
import type { Entry } from '../../services/api/generated';

interface PrivateEntryProps {
  entry: Entry;
  onRefresh(): unknown;
}

export function PrivateEntry({ entry, onRefresh }: PrivateEntryProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <PostCard entry={entry} variant="full" />
      <Card>
        <EmptyState
          icon="lock-outline"
          title="Just for you"
          message="Nobody else can see this entry unless you share it."
          action={{
            label: 'Edit or share',
            icon: 'pencil-outline',
            variant: 'tonal',
            onPress: () => navigate('EntryEditor', { date: entry.date }),
          }}
        />
      </Card>
    </ScreenScrollView>
  );
}
