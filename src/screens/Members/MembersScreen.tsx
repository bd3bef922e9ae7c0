import type { ReactElement } from 'react';

import { RoleRequiredState } from '../../components/communities/RoleRequiredState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryView } from '../../components/states/QueryView';
import { RowsSkeleton } from '../../components/states/Skeleton';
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
