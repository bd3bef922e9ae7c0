import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SearchField } from '../../components/forms/SearchField';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import type { ScreenProps, SearchScope } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { CommunityResults } from './CommunityResults';
import { SearchIntro } from './SearchIntro';
import { UserResults } from './UserResults';

const SCOPE_OPTIONS = [
  { value: 'users', label: 'People' },
  { value: 'communities', label: 'Communities' },
] as const;

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const styles = useStyles();
  const [scope, setScope] = useState<SearchScope>(route.params?.scope ?? 'users');
  const [text, setText] = useState('');
  const query = useSearchQuery(text);
  const Results = scope === 'users' ? UserResults : CommunityResults;

  return (
    <Screen avoidsKeyboard>
      <StackHeader title="Search" />
      <OfflineBanner message="Offline. Search needs a connection." />
      <View style={styles.controls}>
        <SearchField
          autoFocus
          label="Search"
          placeholder={scope === 'users' ? 'Name or @handle' : 'Community name'}
          value={text}
          onChangeText={setText}
        />
        <SegmentedControl<SearchScope>
          label="Search for"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      </View>
      {query !== '' ? (
        // A new search starts at the top of the list.
        <Results key={query} query={query} />
      ) : (
        <SearchIntro scope={scope} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
