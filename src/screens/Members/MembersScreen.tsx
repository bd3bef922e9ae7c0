import type { ReactElement } from 'react';

import { RoleRequiredState } from '../../components/communities/RoleRequiredState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useCommunity } from '../../hooks/useCommunity';
import type { ScreenProps } from '../../navigation/routes';
import { isModerator } from '../../utils/membership';
import { MemberList } from './MemberList';

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactElement {
  const query = useCommunity(route.params.communityId);
  return (
    <Screen>
      <StackHeader title="Members" subtitle={query.currentData?.name} />
      <OfflineBanner />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {community =>
          isModerator(community) ? (
            <MemberList community={community} />
          ) : (
            <RoleRequiredState
              title="For Leaders and Co-Leaders"
              message="Only they can see this community's members and join requests."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
