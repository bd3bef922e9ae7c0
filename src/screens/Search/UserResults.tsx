import type { ReactElement } from 'react';

import { UserList } from '../../components/social/UserList';
import { useSearchUserPagesInfiniteQuery } from '../../services/api/usersApi';

export function UserResults({ query }: { query: string }): ReactElement {
  const usersQuery = useSearchUserPagesInfiniteQuery({ query });
  return (
    <UserList
      query={usersQuery}
      emptyState={{
        icon: 'magnify',
        title: 'No one by that name',
        message: 'Check the spelling, or ask them for their handle.',
      }}
    />
  );
}
