import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRelativeTime } from '../../hooks/useRelativeTime';
import type { Entry } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { EmotionChip } from '../EmotionChip';
import { Touchable } from '../Touchable';

export function PostHeader({ entry }: { entry: Entry }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { author, emotion } = entry;
  const age = useRelativeTime(entry.sharedAt ?? entry.createdAt);
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${author.displayName}, ${age}`}
        accessibilityHint="Opens their profile"
        style={styles.author}
        onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
      >
        <Avatar user={author} />
        <View style={styles.names}>
          <AppText weight="bold" numberOfLines={1}>
            {author.displayName}
          </AppText>
          <View style={styles.details}>
            <AppText variant="metadata" color="textSubtle" numberOfLines={1} style={styles.handle}>
              @{author.handle}
            </AppText>
            <AppText variant="metadata" color="textSubtle" style={styles.age}>
              · {age}
            </AppText>
          </View>
        </View>
      </Touchable>
      {emotion && <EmotionChip emotion={emotion} />}
    </View>
  );
}

const useStyles = createStyles(({ minTouchSize, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -2 },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: minTouchSize },
  names: { flex: 1 },
  details: { flexDirection: 'row', gap: spacing.xs },
  handle: { flexShrink: 1 },
  age: { flexShrink: 0, maxWidth: '100%' },
}));
