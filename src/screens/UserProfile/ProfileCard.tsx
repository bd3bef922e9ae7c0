import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Pill } from '../../components/Pill';
import { FollowButton } from '../../components/social/FollowButton';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useCurrentUser } from '../../hooks/useSession';
import { useStartConversation } from '../../hooks/useStartConversation';
import type { Profile } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';

export function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const isOwn = useCurrentUser().id === profile.id;
  return (
    <Card style={styles.card}>
      <View style={styles.avatarRing}>
        <Avatar user={profile} size={84} />
        {profile.isPrivate && (
          <View accessible role="img" aria-label="Private account" style={styles.lockBadge}>
            <IconCircle icon="lock" size={26} />
          </View>
        )}
      </View>
      <AppText variant="sectionTitle" align="center" style={styles.text}>
        {profile.displayName}
      </AppText>
      {profile.isFollower && <Pill label="Follows you" tone="neutral" size="small" />}
      {profile.bio !== '' && (
        <AppText color="textMuted" align="center" style={styles.text}>
          {profile.bio}
        </AppText>
      )}
      <View style={styles.buttons}>
        <FollowButton user={profile} variant="button" style={styles.button} />
        {isOwn ? (
          <Button
            label="Edit profile"
            variant="tonal"
            style={styles.button}
            onPress={() => navigate('EditProfile')}
          />
        ) : (
          <MessageButton profile={profile} />
        )}
      </View>
    </Card>
  );
}

function MessageButton({ profile }: { profile: Profile }): ReactElement {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { startConversation, pendingUserId } = useStartConversation();

  async function openChat(): Promise<void> {
    const chatId = await startConversation(profile);
    if (chatId !== undefined) {
      navigate('Chat', { chatId });
    }
  }

  return (
    <Button
      label="Message"
      variant="secondary"
      isPending={pendingUserId !== undefined}
      disabled={!profile.canMessage}
      style={styles.button}
      onPress={openChat}
    />
  );
}

export function ProfileCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card style={styles.card}>
        <SkeletonBlock width={96} height={96} borderRadius={48} />
        <SkeletonBlock width="45%" height={24} />
        <SkeletonBlock width="70%" height={18} />
        <View style={styles.buttons}>
          <SkeletonBlock width="48%" height={52} borderRadius={26} />
          <SkeletonBlock width="48%" height={52} borderRadius={26} />
        </View>
      </Card>
      <Card style={styles.counts}>
        {Array.from({ length: 3 }, (_, index) => (
          <SkeletonBlock key={index} width={64} height={40} />
        ))}
      </Card>
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  avatarRing: {
    marginBottom: spacing.xs,
    padding: 3,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radius.pill,
  },
  lockBadge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  text: { alignSelf: 'stretch' },
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  counts: { flexDirection: 'row', justifyContent: 'space-around' },
  button: { flexGrow: 1, minWidth: '42%', paddingHorizontal: spacing.md },
}));
