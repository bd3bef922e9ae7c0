import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Profile } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Touchable } from '../Touchable';

interface ProfileCountsProps {
  userId: string;
  /** Absent while it loads. */
  profile?: Profile;
  onEntriesPress?: () => void;
}

export function ProfileCounts({
  userId,
  profile,
  onEntriesPress,
}: ProfileCountsProps): ReactElement {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const entryLabel = profile?.entryCount === 1 ? 'Entry' : 'Entries';
  const followerLabel = profile?.followerCount === 1 ? 'Follower' : 'Followers';
  // A locked profile has no entries to count and no lists to open.
  if (profile?.isLocked) {
    return (
      <Card style={styles.card}>
        <Count label={followerLabel} count={profile.followerCount} />
        <View style={styles.divider} />
        <Count label="Following" count={profile.followingCount} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Count label={entryLabel} count={profile?.entryCount} onPress={onEntriesPress} />
      <View style={styles.divider} />
      <Count
        label={followerLabel}
        count={profile?.followerCount}
        onPress={() => navigate('FollowList', { userId, kind: 'followers' })}
      />
      <View style={styles.divider} />
      <Count
        label="Following"
        count={profile?.followingCount}
        onPress={() => navigate('FollowList', { userId, kind: 'following' })}
      />
    </Card>
  );
}

interface CountProps {
  label: string;
  count?: number;
  onPress?: () => void;
}

function Count({ label, count, onPress }: CountProps): ReactElement {
  const styles = useStyles();
  const value = count?.toLocaleString('en-US') ?? '–';
  const content = (
    <>
      <AppText variant="sectionTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {value}
      </AppText>
      <AppText variant="metadata" color="textSubtle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </>
  );
  const props = { 'aria-label': `${label}: ${value}`, style: styles.count, children: content };
  return onPress ? <Touchable {...props} onPress={onPress} /> : <View accessible {...props} />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  count: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 14 },
  divider: { width: 1, marginVertical: spacing.md, backgroundColor: colors.divider },
}));
