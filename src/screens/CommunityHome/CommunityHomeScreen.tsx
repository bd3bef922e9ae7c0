import { useState, type ReactElement } from 'react';

import { CommunityCardsSkeleton } from '../../components/communities/CommunityCard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryView } from '../../components/states/QueryView';
import { useCommunity } from '../../hooks/useCommunity';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import type { ScreenProps } from '../../navigation/routes';
import { isMissingContentError } from '../../services/api/apiError';
import { isMember } from '../../utils/membership';
import { CommunityMenu } from './CommunityMenu';
import { MemberView } from './MemberView';
import { NonMemberView } from './NonMemberView';
import { PromptSheet } from './PromptSheet';

export function CommunityHomeScreen({ route }: ScreenProps<'CommunityHome'>): ReactElement {
  const query = useCommunity(route.params.communityId);
  useRefetchOnReturn(query.refetch);
  const [isPromptSheetOpen, setIsPromptSheetOpen] = useState(false);
  const openPromptSheet = (): void => setIsPromptSheetOpen(true);
  const menu = query.currentData && !isMissingContentError(query.error) && (
    <CommunityMenu community={query.currentData} onEditPrompt={openPromptSheet} />
  );

  return (
    <Screen>
      <StackHeader title="Community" actions={menu} />
      <OfflineBanner />
      <QueryView query={query} skeleton={<CommunityCardsSkeleton variant="full" />}>
        {community =>
          isMember(community) ? (
            <>
              <MemberView
                community={community}
                onEditPrompt={openPromptSheet}
                onRefresh={query.refetch}
              />
              <PromptSheet
                key={community.id}
                community={community}
                isOpen={isPromptSheetOpen}
                onClose={() => setIsPromptSheetOpen(false)}
              />
            </>
          ) : (
            <NonMemberView community={community} onRefresh={query.refetch} />
          )
        }
      </QueryView>
    </Screen>
  );
}
