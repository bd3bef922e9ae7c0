import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, CardHeader } from '../../components/Card';
import { PillButton } from '../../components/Pill';
import type { WordCount } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { formatCount } from '../../utils/formatCount';

export function TopWordsCard({ topWords }: { topWords: WordCount[] }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeader icon="format-quote-open" title="Top words" />
      {topWords.length === 0 ? (
        <AppText color="textMuted">The words you keep coming back to will show here.</AppText>
      ) : (
        <View style={styles.words}>
          {topWords.map(({ word, count }) => (
            <PillButton
              key={word}
              label={`${word} · ${count}`}
              aria-label={`${word}, ${formatCount(count, 'time')}`}
              accessibilityHint="Searches your journal for this word"
              style={styles.word}
              onPress={() => navigation.navigate('JournalSearch', { query: word })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  word: { maxWidth: '100%' },
}));
