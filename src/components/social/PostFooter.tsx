import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useCurrentUser } from '../../hooks/useSession';
import type { Entry } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { formatCompactNumber, formatCount } from '../../utils/formatCount';
import { VisibilityLabel } from '../journal/VisibilityLabel';
import type { MenuAction } from '../overlays/ActionMenu';
import { MenuButton } from '../overlays/MenuButton';
import { PillButton } from '../Pill';
import { LikeButton } from './LikeButton';

interface PostFooterProps {
  entry: Entry;
  extraAction: MenuAction | false;
  onCommentPress: () => void;
  /** Undefined on the post's own screen. */
  onOpen?: () => void;
}

export function PostFooter({
  entry,
  extraAction,
  onCommentPress,
  onOpen,
}: PostFooterProps): ReactElement {
  const { id, author, commentCount, date, visibility } = entry;
  const styles = useStyles();
  const { navigate } = useNavigation();
  const isOffline = useIsOffline();
  const isOwn = useCurrentUser().id === author.id;
  const safetyActions = useSafetyActions({ targetType: 'entry', targetId: id, user: author });
  const ownActions: MenuAction[] = [
    {
      label: 'Edit entry',
      icon: 'pencil-outline',
      onPress: () => navigate('EntryEditor', { date }),
    },
    {
      label: 'Share as image',
      icon: 'export-variant',
      onPress: () => navigate('ShareEntry', { date }),
    },
  ];
  // A screen reader opens a post through the comment button, which is disabled offline.
  const openActions: MenuAction[] =
    isOffline && onOpen ? [{ label: 'Open post', icon: 'text-box-outline', onPress: onOpen }] : [];

  return (
    <View style={styles.footer}>
      <LikeButton entry={entry} />
      <PillButton
        icon="chat-outline"
        tone="neutral"
        label={formatCompactNumber(commentCount)}
        aria-label={formatCount(commentCount, 'comment')}
        disabled={isOffline}
        onPress={onCommentPress}
      />
      {isOwn && visibility !== 'community' && <VisibilityLabel audience={entry} />}
      <MenuButton
        key={id}
        label="Post options"
        actions={[...openActions, ...(isOwn ? ownActions : []), extraAction, ...safetyActions]}
        style={styles.menu}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  menu: { marginLeft: 'auto', marginRight: -10 },
}));
