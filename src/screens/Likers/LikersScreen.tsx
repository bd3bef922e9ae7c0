import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { UserList } from '../../components/social/UserList';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import type { ScreenProps } from '../../navigation/routes';
import { useListLikerPagesInfiniteQuery } from '../../services/api/usersApi';

export function LikersScreen({ route }: ScreenProps<'Likers'>): ReactElement {
  const likersQuery = useListLikerPagesInfiniteQuery(route.params.entryId);
  return (
    <Screen>
      <StackHeader title="Likes" />
      <OfflineBanner />
      <UserList
        query={likersQuery}
        emptyState={{
          icon: 'heart-outline',
          title: 'No likes yet',
          message: 'When someone likes this post, you will find them here.',
        }}
      />
    </Screen>
  );
}
