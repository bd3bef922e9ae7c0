import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CommunityCover } from '../../components/communities/CommunityCover';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { EmptyState } from '../../components/states/EmptyState';
import { useSearchCommunityPagesInfiniteQuery } from '../../services/api/communitiesApi';
import type { Community } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { formatCount } from '../../utils/formatCount';

const ACCESS_LABELS = {
  active: 'Joined',
  pending: 'Requested',
  open: 'Open to all',
  approval: 'Ask to join',
};

export function CommunityResults({ query }: { query: string }): ReactElement {
  const { navigate } = useNavigation();
  const communitiesQuery = useSearchCommunityPagesInfiniteQuery({ query });
  return (
    <PagedList
      variant="group"
      query={communitiesQuery}
      keyboardDismissMode="on-drag"
      keyExtractor={community => community.id}
      renderItem={({ item }) => <CommunityRow community={item} />}
      emptyState={
        <EmptyState
          icon="magnify"
          title="No community by that name"
          message="Check the spelling, or be the one who starts it."
          action={{
            label: 'Create a community',
            icon: 'plus',
            variant: 'tonal',
            onPress: () => navigate('CreateCommunity'),
          }}
        />
      }
    />
  );
}

function CommunityRow({ community }: { community: Community }): ReactElement {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { id, name, joinMode, memberCount, membership } = community;
  const accessLabel = ACCESS_LABELS[membership?.status ?? joinMode];
  return (
    <ListRow
      title={name}
      subtitle={`${formatCount(memberCount, 'member')} · ${accessLabel}`}
      leading={<CommunityCover community={community} style={styles.cover} />}
      onPress={() => navigate('CommunityHome', { communityId: id })}
    />
  );
}

const useStyles = createStyles(({ radius }) => ({
  cover: { width: 48, height: 48, borderRadius: radius.image },
}));
