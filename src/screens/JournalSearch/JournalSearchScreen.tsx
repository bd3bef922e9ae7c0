import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import type { ScreenProps } from '../../navigation/routes';
import type { Emotion } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { EmotionFilter } from './EmotionFilter';
import { SearchResults } from './SearchResults';

export function JournalSearchScreen({ route }: ScreenProps<'JournalSearch'>): ReactElement {
  const styles = useStyles();
  const initialQuery = route.params?.query ?? '';
  const [text, setText] = useState(initialQuery);
  const [emotion, setEmotion] = useState<Emotion>();
  const query = useSearchQuery(text);

  return (
    <Screen avoidsKeyboard>
      <StackHeader title="Search your journal" />
      <OfflineBanner message="Offline. Reconnect to search." />
      <View style={styles.field}>
        <SearchField
          label="Search your entries"
          placeholder="A person, a place, a moment"
          autoFocus={initialQuery === ''}
          value={text}
          onChangeText={setText}
        />
      </View>
      <EmotionFilter value={emotion} onChange={setEmotion} />
      <SearchResults query={query} emotion={emotion} onClearEmotion={() => setEmotion(undefined)} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ field: { paddingHorizontal: spacing.lg } }));
