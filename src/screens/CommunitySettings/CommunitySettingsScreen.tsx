import type { ReactElement } from 'react';

import { CommunityCardsSkeleton } from '../../components/communities/CommunityCard';
import { RoleRequiredState } from '../../components/communities/RoleRequiredState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryView } from '../../components/states/QueryView';
import { useCommunity } from '../../hooks/useCommunity';
import type { ScreenProps } from '../../navigation/routes';
import { isMissingContentError } from '../../services/api/apiError';
import { isLeader } from '../../utils/membership';
import { SettingsForm } from './SettingsForm';

export function CommunitySettingsScreen({ route }: ScreenProps<'CommunitySettings'>): ReactElement {
  const query = useCommunity(route.params.communityId);
  const community = query.currentData;
  if (community && isLeader(community) && !isMissingContentError(query.error)) {
    return <SettingsForm community={community} />;
  }
  return (
    <Screen>
      <StackHeader title="Settings" />
      <OfflineBanner />
      <QueryView query={query} skeleton={<CommunityCardsSkeleton variant="full" />}>
        {() => (
          <RoleRequiredState
            title="For the Leader"
            message="Only the Leader can change this community's settings."
          />
        )}
      </QueryView>
    </Screen>
  );
}
