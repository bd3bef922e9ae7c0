import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { Entry } from '../../services/api/generated';
import { Card } from '../Card';
import { ItemList } from '../journal/ItemList';
import { MediaCarousel } from '../media/MediaCarousel';
import type { MenuAction } from '../overlays/ActionMenu';
import { Touchable } from '../Touchable';
import { PastDateLabel } from './PastDateLabel';
import { PostCommunityLink } from './PostCommunityLink';
import { PostFooter } from './PostFooter';
import { PostHeader } from './PostHeader';

const MAX_LINES_PER_ITEM = 4;

interface PostCardProps {
  entry: Entry;
  /** `summary` truncates the items and opens the post on a press; `full` does neither. */
  variant?: 'summary' | 'full';
  /** Adds a menu action. Keep the function stable, or every card re-renders with its list. */
  getExtraAction?: (entry: Entry) => MenuAction | false;
  /** Defaults to opening the post at its comments. */
  onCommentPress?: () => void;
}

export const PostCard = memo(function PostCard({
  entry,
  variant = 'summary',
  getExtraAction,
  onCommentPress,
}: PostCardProps): ReactElement {
  const navigation = useNavigation();
  const isSummary = variant === 'summary';
  const openPost = (): void => navigation.navigate('PostDetail', { entryId: entry.id });
  const openComments = (): void =>
    navigation.navigate('PostDetail', { entryId: entry.id, startsAtComments: true });

  const card = (
    <Card testID="post-card">
      {!isSummary && <PostCommunityLink entry={entry} />}
      <PostHeader entry={entry} />
      {isSummary && <PastDateLabel entry={entry} />}
      <ItemList items={entry.items} numberOfLines={isSummary ? MAX_LINES_PER_ITEM : undefined} />
      <MediaCarousel media={entry.media} />
      <PostFooter
        entry={entry}
        extraAction={getExtraAction?.(entry) ?? false}
        onCommentPress={onCommentPress ?? openComments}
        onOpen={isSummary ? openPost : undefined}
      />
    </Card>
  );

  // An accessible wrapper would hide the card's own controls from screen readers.
  return isSummary ? (
    <Touchable role="none" accessible={false} onPress={openPost}>
      {card}
    </Touchable>
  ) : (
    card
  );
});
