import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon, type IconName } from '../../components/Icon';
import { LogoMark } from '../../components/LogoMark';
import { Touchable } from '../../components/Touchable';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { getNotificationRoute } from '../../navigation/getNotificationRoute';
import type { Notification, NotificationType } from '../../services/api/generated';
import { useMarkNotificationsReadMutation } from '../../services/api/notificationsApi';
import { createStyles } from '../../theme/createStyles';
import { isolateDirection } from '../../utils/isolateDirection';

const AVATAR_SIZE = 44;
const MAX_COMMENT_LINE_COUNT = 4;

const TYPE_ICONS: Record<NotificationType, IconName> = {
  follow: 'plus-thick',
  request: 'account',
  like: 'heart',
  comment: 'comment',
  message: 'chat',
  community: 'account-group',
  news: 'bullhorn',
};

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { id, type, actor, commentText, readAt } = notification;
  const styles = useStyles();
  const navigation = useNavigation();
  const age = useRelativeTime(notification.createdAt);
  const [markRead] = useMarkNotificationsReadMutation();
  const isUnread = readAt === undefined;
  // An announcement has no actor, and its summary is its title.
  const subject = actor?.displayName ?? 'Threefold:';
  const summary =
    commentText === undefined
      ? notification.summary
      : `commented: “${isolateDirection(commentText)}”`;

  function handlePress(): void {
    if (isUnread) {
      markRead({ markNotificationsReadRequest: { ids: [id] } });
    }
    const { name, params } = getNotificationRoute(notification);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <Touchable
      aria-label={`${subject} ${summary}, ${age}${isUnread ? ', unread' : ''}`}
      style={styles.row}
      onPress={handlePress}
    >
      <View>
        {actor ? <Avatar user={actor} size={AVATAR_SIZE} /> : <LogoMark size={AVATAR_SIZE} />}
        <View style={styles.typeBadge}>
          <Icon name={TYPE_ICONS[type]} size={11} color="onPrimary" />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText numberOfLines={commentText === undefined ? undefined : MAX_COMMENT_LINE_COUNT}>
          <AppText weight="bold">{isolateDirection(subject)}</AppText> {summary}
        </AppText>
        <AppText variant="metadata" color="textSubtle">
          {age}
        </AppText>
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  typeBadge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
