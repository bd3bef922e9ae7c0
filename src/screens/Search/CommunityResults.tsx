import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { MediaImage } from '../../components/MediaImage';
import { PagedList } from '../../components/PagedList';
import { useSearchCommunityPagesInfiniteQuery } from '../../services/api/communitySearchApi';
import type { Community } from '../../services/api/generated';
import { formatCount } from '../../utils/formatCount';

const COVER_SIZE = 48;

const ACCESS_LABELS = {
  active: 'Joined',
  pending: 'Requested',
  open: 'Open to all',
  approval: 'Ask to join',
};

export function CommunityResults({ query }: { query: string }): ReactElement {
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
          message="Check the spelling, or try one word of the name."
        />
      }
    />
  );
}

function CommunityRow({ community }: { community: Community }): ReactElement {
  const { navigate } = useNavigation();
  const { id, name, coverUrl, joinMode, memberCount, membership } = community;
  const accessLabel = ACCESS_LABELS[membership?.status ?? joinMode];
  return (
    <ListRow
      title={name}
      subtitle={`${formatCount(memberCount, 'member')} · ${accessLabel}`}
      leading={
        coverUrl === undefined ? (
          <IconCircle icon="account-group" size={COVER_SIZE} />
        ) : (
          <MediaImage isThumbnail url={coverUrl} style={styles.cover} />
        )
      }
      onPress={() => navigate('CommunityHome', { communityId: id })}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: COVER_SIZE / 2 },
});
