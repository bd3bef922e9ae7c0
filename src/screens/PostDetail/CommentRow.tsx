import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { MenuButton } from '../../components/overlays/MenuButton';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useConfirmedRequest } from '../../hooks/useConfirmedRequest';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useCurrentUser } from '../../hooks/useSession';
import { useDeleteCommentMutation } from '../../services/api/commentsApi';
import type { Comment } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';

interface CommentRowProps {
  comment: Comment;
  entryAuthorId: string;
}

export function CommentRow({ comment, entryAuthorId }: CommentRowProps): ReactElement {
  const { id, author, text } = comment;
  const styles = useStyles();
  const navigation = useNavigation();
  const sendConfirmedRequest = useConfirmedRequest();
  const age = useRelativeTime(comment.createdAt);
  const canDelete = [author.id, entryAuthorId].includes(useCurrentUser().id);
  const safetyActions = useSafetyActions({ targetType: 'comment', targetId: id, user: author });
  const [deleteComment] = useDeleteCommentMutation();

  function handleDelete(): void {
    sendConfirmedRequest({
      title: 'Delete this comment?',
      message: 'It will be removed for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      sendRequest: () => deleteComment({ id }),
      successMessage: 'Comment deleted',
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${author.displayName}'s profile`}
        style={styles.avatar}
        onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
      >
        <Avatar user={author} size={36} />
      </Touchable>
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText weight="bold" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </AppText>
          {author.id === entryAuthorId && <Pill label="Author" size="small" />}
          <AppText variant="metadata" color="textSubtle">
            {age}
          </AppText>
        </View>
        <AppText selectable>{text}</AppText>
      </View>
      <MenuButton
        key={id}
        label={`Options for ${author.displayName}'s comment`}
        style={styles.menu}
        actions={[
          ...safetyActions,
          canDelete && {
            label: 'Delete comment',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: handleDelete,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ minTouchSize, spacing }) => ({
  row: { flexDirection: 'row', gap: 2, paddingVertical: spacing.md },
  avatar: { width: minTouchSize, height: minTouchSize },
  content: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    // As high as the Author pill: the list ignores a 1-point change, which leaves gaps between rows.
    minHeight: 24,
    paddingRight: spacing.xxxl,
  },
  name: { flexShrink: 1 },
  menu: { position: 'absolute', top: 2, right: -10 },
}));
