import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { CountBadge, formatUnreadLabel } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useClockContext } from '../../hooks/useClockContext';
import type { Conversation } from '../../services/api/generated';
import { useAppSelector } from '../../store/hooks';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { formatConversationTime } from '../../utils/messageTimes';
import { selectPreview, type UnsentStatus } from './selectPreview';

const UNSENT_PREFIXES: Record<UnsentStatus, { label: string; color: ColorName }> = {
  draft: { label: 'Draft: ', color: 'onWarningContainer' },
  queued: { label: 'Sending: ', color: 'textMuted' },
  refused: { label: 'Not sent: ', color: 'error' },
};

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const { chatId, peer, lastMessageAt, unreadCount, isMuted } = conversation;
  const styles = useStyles();
  const navigation = useNavigation();
  const clock = useClockContext();
  const preview = useAppSelector(state => selectPreview(state, conversation), shallowEqual);
  const prefix = preview.unsentStatus && UNSENT_PREFIXES[preview.unsentStatus];
  const previewText = preview.text.replace(/\s+/g, ' ');
  const time = lastMessageAt && formatConversationTime(new Date(lastMessageAt), clock);
  const isUnread = unreadCount > 0;
  const weight = isUnread ? 'bold' : undefined;

  return (
    <Touchable
      aria-label={formatUnreadLabel(`${peer.displayName}${isMuted ? ', muted' : ''}`, unreadCount)}
      accessibilityHint={[prefix?.label, previewText, time].filter(Boolean).join(' ')}
      style={styles.row}
      onPress={() => navigation.navigate('Chat', { chatId })}
    >
      <Avatar user={peer} size={48} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText weight="bold" align="left" numberOfLines={1} style={styles.text}>
            {peer.displayName}
          </AppText>
          <AppText
            variant="metadata"
            weight={weight}
            color={isUnread ? 'primaryText' : 'textSubtle'}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            weight={weight}
            color={isUnread ? 'text' : 'textMuted'}
            align="left"
            numberOfLines={1}
            style={[styles.text, styles.preview]}
          >
            {prefix && (
              <AppText weight="bold" color={prefix.color} style={styles.preview}>
                {prefix.label}
              </AppText>
            )}
            {previewText}
          </AppText>
          {isMuted && <Icon name="bell-off-outline" size={16} color="textSubtle" />}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 13 },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  preview: { fontSize: typography.label.fontSize },
}));
