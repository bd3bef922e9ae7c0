import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRemovePostAction } from '../../components/communities/useRemovePostAction';
import { PagedList } from '../../components/lists/PagedList';
import { PostCard } from '../../components/social/PostCard';
import { EmptyState } from '../../components/states/EmptyState';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useListCommunityEntryPagesInfiniteQuery } from '../../services/api/communitiesApi';
import type { Community } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { isModerator } from '../../utils/membership';
import { MemberActionsCard } from './MemberActionsCard';
import { PromptCard } from './PromptCard';

interface MemberViewProps {
  community: Community;
  onEditPrompt: () => void;
  onRefresh: () => unknown;
}

export function MemberView({ community, onEditPrompt, onRefresh }: MemberViewProps): ReactElement {
  const styles = useStyles();
  const entriesQuery = useListCommunityEntryPagesInfiniteQuery(community.id);
  useRefetchOnReturn(entriesQuery.refetch);
  const getRemoveAction = useRemovePostAction(community.id);
  const canModerate = isModerator(community);
  return (
    <PagedList
      query={entriesQuery}
      onRefresh={onRefresh}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <PostCard entry={item} getExtraAction={getRemoveAction} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <MemberActionsCard community={community} />
          {community.prompt !== undefined && (
            <PromptCard prompt={community.prompt} onEdit={canModerate ? onEditPrompt : undefined} />
          )}
        </View>
      }
      emptyState={
        <EmptyState
          icon="heart-multiple-outline"
          title="No posts yet"
          message={
            community.memberCount === 1
              ? 'Write the first one, and ask friends to search for this community by name.'
              : "Tap Post to share today's gratitudes with everyone here."
          }
        />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
}));
