import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { useRemovePostAction } from '../../components/communities/useRemovePostAction';
import { PagedList } from '../../components/lists/PagedList';
import { SectionLabel } from '../../components/lists/SectionLabel';
import { PostCard } from '../../components/social/PostCard';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import type { Comment, Entry } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { formatCount } from '../../utils/formatCount';
import { CommentRow } from './CommentRow';
import { useComments } from './useComments';

export interface PostThreadHandle {
  appendComment(comment: Comment): void;
}

interface PostThreadProps {
  ref: Ref<PostThreadHandle>;
  entry: Entry;
  onCommentPress(): void;
  onRefresh(): unknown;
}

export function PostThread({
  ref,
  entry,
  onCommentPress,
  onRefresh,
}: PostThreadProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const getRemoveAction = useRemovePostAction(entry.communityId);
  const [sentCommentId, setSentCommentId] = useState<string>();
  const { query, comments, cacheSentComment } = useComments(entry);

  useEffect(() => {
    if (sentCommentId !== undefined) {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }, [sentCommentId]);

  function appendComment(comment: Comment): void {
    cacheSentComment(comment);
    setSentCommentId(comment.id);
  }

  useImperativeHandle(ref, () => ({ appendComment }));

  const header = (
    <>
      <PostCard
        entry={entry}
        variant="full"
        getExtraAction={getRemoveAction}
        onCommentPress={onCommentPress}
      />
      <View style={styles.counts}>
        <SectionLabel
          title={entry.commentCount > 0 ? formatCount(entry.commentCount, 'comment') : 'Comments'}
          style={styles.commentCount}
        />
        {entry.likeCount > 0 && (
          <TextButton
            hasChevron
            label="See who liked"
            onPress={() => navigation.navigate('Likers', { entryId: entry.id })}
          />
        )}
      </View>
    </>
  );

  return (
    <PagedList
      ref={listRef}
      variant="group"
      query={query}
      items={comments}
      keyboardDismissMode="on-drag"
      keyExtractor={comment => comment.id}
      renderItem={({ item }) => <CommentRow comment={item} entryAuthorId={entry.authorId} />}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      skeleton={<RowsSkeleton count={2} />}
      emptyState={
        <Card>
          <EmptyState
            icon="chat-outline"
            title="No comments yet"
            message="A few kind words go a long way."
          />
        </Card>
      }
    />
  );
}

const useStyles = createStyles(({ minTouchSize, spacing }) => ({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: minTouchSize,
    marginTop: spacing.xs,
  },
  commentCount: { paddingTop: 0, paddingBottom: 0 },
}));
