import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { useClockContext } from '../../hooks/useClockContext';
import { createStyles } from '../../theme/createStyles';
import { formatMessageTime } from '../../utils/messageTimes';
import { isSent, type ChatMessage, type MessageRowData } from './buildMessageRows';
import { DeliveryStatus } from './DeliveryStatus';
import { MessageBubble } from './MessageBubble';

const AVATAR_SIZE = 30;

interface MessageRowProps extends Omit<MessageRowData, 'key'> {
  /** Adds the name and avatar of other senders. */
  isGroupChat: boolean;
  onOpenMenu(message: ChatMessage): void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  hasTimeLabel,
  isFirstUnread,
  isFirstInGroup,
  isLastInGroup,
  isNewest,
  isGroupChat,
  onOpenMenu,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const sender = isGroupChat && !isOwn && isSent(message) ? message.sender : undefined;
  return (
    <View style={[styles.row, isFirstInGroup && styles.firstRow]}>
      {isFirstUnread && <UnreadDivider />}
      {hasTimeLabel && <TimeLabel timestamp={message.createdAt} />}
      {sender && isFirstInGroup && (
        <AppText
          variant="metadata"
          color="textSubtle"
          align="left"
          numberOfLines={1}
          style={styles.name}
        >
          {sender.displayName}
        </AppText>
      )}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {sender && (
          <View style={styles.avatar}>
            {isLastInGroup && <Avatar user={sender} size={AVATAR_SIZE} />}
          </View>
        )}
        <MessageBubble message={message} isOwn={isOwn} onOpenMenu={() => onOpenMenu(message)} />
      </View>
      {isOwn && <DeliveryStatus message={message} isNewest={isNewest} />}
    </View>
  );
});

function TimeLabel({ timestamp }: { timestamp: string }): ReactElement {
  const styles = useStyles();
  const clock = useClockContext();
  return (
    <AppText variant="metadata" color="textSubtle" style={styles.time}>
      {formatMessageTime(new Date(timestamp), clock)}
    </AppText>
  );
}

function UnreadDivider(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.dividerLine} />
      <AppText role="heading" variant="metadata" weight="bold" color="primaryText">
        New messages
      </AppText>
      <View style={styles.dividerLine} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { alignItems: 'flex-end', gap: spacing.xs, paddingTop: spacing.xs },
  firstRow: { paddingTop: spacing.md },
  time: { alignSelf: 'center', paddingTop: spacing.xs, paddingBottom: spacing.sm },
  divider: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  dividerLine: { flex: 1, height: 1, backgroundColor: colors.calendarHeart },
  name: { alignSelf: 'stretch', marginLeft: AVATAR_SIZE + spacing.xl },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownLine: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
}));
