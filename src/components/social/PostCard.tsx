import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useCurrentUser } from '../../hooks/useSession';
import type { Entry } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { formatCount } from '../../utils/formatCount';
import { Card } from '../Card';
import { ItemList } from '../journal/ItemList';
import { VisibilityLabel } from '../journal/VisibilityLabel';
import { MediaCarousel } from '../media/MediaCarousel';
import type { MenuAction } from '../overlays/ActionMenu';
import { MenuButton } from '../overlays/MenuButton';
import { PillButton } from '../Pill';
import { Touchable } from '../Touchable';
import { LikeButton } from './LikeButton';
import { PostHeader } from './PostHeader';

const MAX_LINES_PER_ITEM = 4;

interface PostCardProps {
  entry: Entry;
  /** `summary` truncates the items and opens the post on a press; `full` does neither. */
  variant?: 'summary' | 'full';
  /** Adds a menu action. Keep the function stable, or every card re-renders with its list. */
  getExtraAction?: (entry: Entry) => MenuAction | false;
  /** Defaults to opening the post. */
  onCommentPress?: () => void;
}

export const PostCard = memo(function PostCard({
  entry,
  variant = 'summary',
  getExtraAction,
  onCommentPress,
}: PostCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isOwn = useCurrentUser().id === entry.authorId;
  const isSummary = variant === 'summary';
  const safetyActions = useSafetyActions({
    targetType: 'entry',
    targetId: entry.id,
    user: entry.author,
  });
  const editAction: MenuAction = {
    label: 'Edit entry',
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('EntryEditor', { date: entry.date }),
  };
  const openPost = (): void => navigation.navigate('PostDetail', { entryId: entry.id });

  const card = (
    <Card testID="post-card">
      <PostHeader entry={entry} />
      <ItemList items={entry.items} numberOfLines={isSummary ? MAX_LINES_PER_ITEM : undefined} />
      <MediaCarousel media={entry.media} />
      <View style={styles.footer}>
        <LikeButton entry={entry} />
        <PillButton
          icon="chat-outline"
          tone="neutral"
          label={entry.commentCount.toLocaleString('en-US')}
          aria-label={formatCount(entry.commentCount, 'comment')}
          disabled={isOffline}
          onPress={onCommentPress ?? openPost}
        />
        {isOwn && <VisibilityLabel audience={entry} />}
        <MenuButton
          key={entry.id}
          label="Post options"
          actions={[isOwn && editAction, getExtraAction?.(entry) ?? false, ...safetyActions]}
          style={styles.menu}
        />
      </View>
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

const useStyles = createStyles(({ spacing }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  menu: { marginLeft: 'auto', marginRight: -10 },
}));
