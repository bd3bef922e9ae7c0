import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Entry } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { parseLocalDate } from '../../utils/dates';
import { EMOTION_LABELS } from '../../utils/emotions';
import { formatMonthDay } from '../../utils/formatRelativeTime';
import { VISIBILITY_ICONS, VISIBILITY_LABELS } from '../../utils/visibility';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconCircle } from '../IconCircle';
import { EmotionFace } from '../journal/EmotionFace';
import { MediaThumbnail } from '../journal/MediaThumbnail';
import { Touchable } from '../Touchable';

/** About the height of a thumbnail and its one line of text. */
const MAX_LINE_COUNT = 4;

interface EntryTileProps {
  entry: Entry;
  showsVisibility: boolean;
}

/** Turns "Jun 23, 2026" into "Jun 23 ’26". */
function abbreviateYear(date: string): string {
  return date.replace(/, \d\d(\d\d)$/, ' ’$1');
}

export function EntryTile({ entry, showsVisibility }: EntryTileProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { emotion, items, media, visibility } = entry;
  const date = formatMonthDay(parseLocalDate(entry.date), new Date());
  const displayedDate = useIsNarrowScreen() ? abbreviateYear(date) : date;
  const labelParts = [
    date,
    emotion && EMOTION_LABELS[emotion],
    showsVisibility && VISIBILITY_LABELS[visibility],
    items[0],
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.target}
      onPress={() => navigation.navigate('PostDetail', { entryId: entry.id })}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          {emotion ? <EmotionFace emotion={emotion} /> : <IconCircle icon="heart" size={22} />}
          <AppText
            variant="metadata"
            color="textSubtle"
            align="right"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.date}
          >
            {displayedDate}
          </AppText>
          {showsVisibility && (
            <Icon name={VISIBILITY_ICONS[visibility]} size={14} color="textSubtle" />
          )}
        </View>
        {media.length > 0 && <MediaThumbnail media={media[0]} style={styles.thumbnail} />}
        <AppText numberOfLines={media.length > 0 ? 1 : MAX_LINE_COUNT}>{items[0]}</AppText>
        {media.length === 0 && items.length > 1 && (
          <AppText variant="metadata" weight="bold" color="primaryText" style={styles.remainder}>
            +{items.length - 1} more
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  target: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    minHeight: 140,
    padding: spacing.md,
    borderRadius: radius.listGroup,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  date: { flex: 1 },
  thumbnail: { width: '100%', aspectRatio: 5 / 3 },
  remainder: { marginTop: 'auto' },
}));
