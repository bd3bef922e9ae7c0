import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CommunityCardsSkeleton } from '../../components/communities/CommunityCard';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { TabHeader } from '../../components/TabHeader';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useListMyCommunityPagesInfiniteQuery } from '../../services/api/communitiesApi';
import { CommunityListItem } from './CommunityListItem';

export function CommunitiesScreen(): ReactElement {
  const navigation = useNavigation();
  const communitiesQuery = useListMyCommunityPagesInfiniteQuery();
  useRefetchOnReturn(communitiesQuery.refetch);
  const openSearch = (): void => navigation.navigate('Search', { scope: 'communities' });
  return (
    <Screen>
      <TabHeader
        title="Communities"
        actions={
          <>
            <IconButton icon="magnify" label="Search" onPress={openSearch} />
            <CreateButton onPress={() => navigation.navigate('CreateCommunity')} />
          </>
        }
      />
      <OfflineBanner />
      <PagedList
        query={communitiesQuery}
        keyExtractor={community => community.id}
        renderItem={({ item }) => <CommunityListItem community={item} />}
        skeleton={<CommunityCardsSkeleton variant="summary" />}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title="Give thanks together"
            message="Join a community, or start one for your church, team or friends."
            action={{ label: 'Find a community', icon: 'magnify', onPress: openSearch }}
          />
        }
      />
    </Screen>
  );
}

function CreateButton({ onPress }: { onPress: () => void }): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const buttonProps = { label: 'Create', icon: 'plus', onPress } as const;
  return isNarrow ? (
    <IconButton {...buttonProps} variant="primary" color="onPrimary" />
  ) : (
    <Button {...buttonProps} size="small" />
  );
}
