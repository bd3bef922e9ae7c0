import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import type { Entry } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { EmotionChip } from '../journal/EmotionChip';
import { Touchable } from '../Touchable';
import { UserIdentity } from './UserIdentity';

export function PostHeader({ entry }: { entry: Entry }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { author, emotion } = entry;
  const age = useRelativeTime(entry.sharedAt ?? entry.createdAt);
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${author.displayName}, ${age}`}
        accessibilityHint="Opens their profile"
        style={styles.author}
        onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
      >
        <Avatar user={author} />
        <UserIdentity user={author}>
          <AppText variant="metadata" color="textSubtle" style={styles.age}>
            {hasLargeText ? age : `· ${age}`}
          </AppText>
        </UserIdentity>
      </Touchable>
      {emotion && <EmotionChip emotion={emotion} />}
    </View>
  );
}

const useStyles = createStyles(({ minTouchSize, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -2 },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: minTouchSize },
  age: { flexShrink: 0, maxWidth: '100%' },
}));
