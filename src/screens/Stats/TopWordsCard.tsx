import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, CardHeader } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import type { WordCount } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { formatCount } from '../../utils/formatCount';

export function TopWordsCard({ topWords }: { topWords: WordCount[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <CardHeader icon="format-quote-open" title="Top words" />
      {topWords.length === 0 ? (
        <AppText color="textMuted">The words you keep coming back to will show here.</AppText>
      ) : (
        <View style={styles.words}>
          {topWords.map(wordCount => (
            <WordButton key={wordCount.word} {...wordCount} />
          ))}
        </View>
      )}
    </Card>
  );
}

function WordButton({ word, count }: WordCount): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const textProps = {
    variant: 'label',
    color: 'primaryText',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;
  return (
    <Touchable
      aria-label={`${word}, ${formatCount(count, 'time')}`}
      accessibilityHint="Searches your journal for this word"
      style={styles.target}
      onPress={() => navigation.navigate('JournalSearch', { query: word })}
    >
      <View style={styles.chip}>
        <AppText {...textProps} numberOfLines={1} style={styles.word}>
          {word}
        </AppText>
        <AppText {...textProps} weight="medium">
          {count.toLocaleString('en-US')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, minTouchSize, radius, spacing }) => ({
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: minTouchSize },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  word: { flexShrink: 1 },
}));
