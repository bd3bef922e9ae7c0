import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { useRemovePostAction } from '../../components/communities/useRemovePostAction';
import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { SectionLabel } from '../../components/lists/SectionLabel';
import { PostCard } from '../../components/social/PostCard';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import type { Comment, Entry } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { formatCount } from '../../utils/formatCount';
import { CommentRow } from './CommentRow';
import { useComments } from './useComments';

/** Keeps the post's footer and the comment count in view above the first comment. */
const COMMENTS_MARGIN = 120;

export interface PostThreadHandle {
  appendComment(comment: Comment): void;
}

interface PostThreadProps {
  ref: Ref<PostThreadHandle>;
  entry: Entry;
  startsAtComments: boolean;
  onCommentPress(): void;
  onRefresh(): unknown;
}

export function PostThread({
  ref,
  entry,
  startsAtComments,
  onCommentPress,
  onRefresh,
}: PostThreadProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const getRemoveAction = useRemovePostAction(entry.communityId);
  const scrollTargetId = useRef<string>(undefined);
  const { query, comments, cacheSentComment } = useComments(entry);
  const hasComments = comments.length > 0;

  useEffect(() => {
    if (startsAtComments && hasComments) {
      listRef.current?.scrollToIndex({ index: 0, viewOffset: -COMMENTS_MARGIN, animated: true });
    }
  }, [hasComments, startsAtComments]);

  useEffect(() => {
    const index = comments.findIndex(({ id }) => id === scrollTargetId.current);
    if (index >= 0) {
      scrollTargetId.current = undefined;
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
  }, [comments]);

  function appendComment(comment: Comment): void {
    scrollTargetId.current = comment.id;
    cacheSentComment(comment);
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
        <ListGroup>
          <ListRow
            leading={<IconCircle icon="chat-outline" size={40} />}
            title="No comments yet"
            subtitle="A few kind words go a long way."
          />
        </ListGroup>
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
