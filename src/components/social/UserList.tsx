import type { ReactElement, ReactNode } from 'react';

import type { ListedUser } from '../../services/api/generated';
import { PagedList, type PagedQuery } from '../lists/PagedList';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { FollowButton } from './FollowButton';
import { UserRow } from './UserRow';

interface UserListProps {
  query: PagedQuery<ListedUser>;
  emptyState: EmptyStateProps;
  endFooter?: ReactElement;
  /** Defaults to the follow button. */
  renderTrailing?: (user: ListedUser) => ReactNode;
}

function renderFollowButton(user: ListedUser): ReactElement {
  return <FollowButton user={user} />;
}

export function UserList({
  query,
  emptyState,
  endFooter,
  renderTrailing = renderFollowButton,
}: UserListProps): ReactElement {
  return (
    <PagedList
      variant="group"
      query={query}
      keyboardDismissMode="on-drag"
      keyExtractor={user => user.id}
      renderItem={({ item }) => <UserRow user={item} trailing={renderTrailing(item)} />}
      endFooter={endFooter}
      emptyState={<EmptyState {...emptyState} />}
    />
  );
}
