import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmotionChip } from '../../components/journal/EmotionChip';
import { ItemList } from '../../components/journal/ItemList';
import { MediaThumbnail } from '../../components/journal/MediaThumbnail';
import { Touchable } from '../../components/Touchable';
import type { Entry } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { formatDayTitle, type LocalDate } from '../../utils/dates';
import { splitByMatches } from './splitByMatches';
import { trimToFirstMatch } from './trimToFirstMatch';

interface SearchResultCardProps {
  entry: Entry;
  query: string;
  today: LocalDate;
}

export const SearchResultCard = memo(function SearchResultCard({
  entry,
  query,
  today,
}: SearchResultCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  function renderHighlightedText(item: string): ReactNode {
    return trimToFirstMatch(splitByMatches(item, query)).map(({ text, isMatch }, index) =>
      isMatch ? (
        <Text key={index} testID="search-match" style={styles.match}>
          {text}
        </Text>
      ) : (
        text
      ),
    );
  }

  return (
    <Touchable
      accessibilityHint="Opens this entry"
      onPress={() => navigation.navigate('Calendar', { date: entry.date })}
    >
      <Card>
        <View style={styles.row}>
          <AppText variant="cardTitle" style={styles.title}>
            {formatDayTitle(entry.date, today)}
          </AppText>
          {entry.emotion && <EmotionChip emotion={entry.emotion} />}
        </View>
        <ItemList items={entry.items} numberOfLines={3} renderText={renderHighlightedText} />
        {entry.media.length > 0 && (
          <View style={styles.row}>
            {entry.media.map(media => (
              <MediaThumbnail
                key={media.id}
                media={media}
                playIconSize={26}
                style={styles.thumbnail}
              />
            ))}
          </View>
        )}
      </Card>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, fonts, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  match: { fontFamily: fonts.bold, backgroundColor: colors.calendarHeart },
  thumbnail: { width: 56, height: 56 },
}));
