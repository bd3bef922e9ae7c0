import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { CommunityCard } from '../../components/communities/CommunityCard';
import { CountBadge, formatUnreadLabel } from '../../components/CountBadge';
import { TextButton } from '../../components/TextButton';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useToday } from '../../hooks/useToday';
import type { Community } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { formatCount } from '../../utils/formatCount';
import { isModerator } from '../../utils/membership';

export function MemberActionsCard({ community }: { community: Community }): ReactElement {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const { id: communityId, chatGroupId, joinRequestCount, unreadCount } = community;
  const membersLink = isModerator(community) && (
    <TextButton
      hasChevron
      label={joinRequestCount > 0 ? formatCount(joinRequestCount, 'join request') : 'Members'}
      style={styles.link}
      onPress={() => navigate('Members', { communityId })}
    />
  );
  return (
    <CommunityCard community={community} variant="full" detail={membersLink}>
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button
            label="Group chat"
            aria-label={formatUnreadLabel('Group chat', unreadCount)}
            icon="chat-outline"
            onPress={() => navigate('Chat', { chatId: chatGroupId })}
          />
          <View aria-hidden style={styles.badgePosition}>
            <CountBadge count={unreadCount} style={styles.badge} />
          </View>
        </View>
        <Button
          label="Post"
          icon="pencil-outline"
          variant="tonal"
          style={[styles.button, !isNarrow && styles.widePostButton]}
          onPress={() => navigate('EntryEditor', { date: today, communityId })}
        />
      </View>
    </CommunityCard>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  // The touch target overlaps the gaps around its row.
  link: { marginVertical: -spacing.sm, marginRight: -spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  button: { flexGrow: 1 },
  // Close to the width of "Group chat", which equal halves of a 360-wide screen would wrap.
  widePostButton: { flexBasis: 136 },
  badgePosition: { position: 'absolute', top: -10, right: 0, pointerEvents: 'none' },
  badge: { minWidth: 24, minHeight: 24, borderWidth: 2, borderColor: colors.surface },
}));
