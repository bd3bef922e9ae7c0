import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SearchField } from '../../components/forms/SearchField';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { UserList } from '../../components/social/UserList';
import { StackHeader } from '../../components/StackHeader';
import { EmptyState, type EmptyStateProps } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import type { ScreenProps } from '../../navigation/routes';
import { useSearchUserPagesInfiniteQuery } from '../../services/api/usersApi';
import { createStyles } from '../../theme/createStyles';
import { CommunityResults } from './CommunityResults';

const SCOPE_OPTIONS = [
  { value: 'users', label: 'People' },
  { value: 'communities', label: 'Communities' },
] as const;

type SearchScope = (typeof SCOPE_OPTIONS)[number]['value'];

const INITIAL_STATES: Record<SearchScope, EmptyStateProps> = {
  users: {
    icon: 'account-search-outline',
    title: 'Find your people',
    message: 'Search by name or @handle.',
  },
  communities: {
    icon: 'account-group-outline',
    title: 'Find a community',
    message: 'Look for your church, your team or your club by its name.',
  },
};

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
        <ScreenScrollView>
          <EmptyState {...INITIAL_STATES[scope]} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

function UserResults({ query }: { query: string }): ReactElement {
  const usersQuery = useSearchUserPagesInfiniteQuery({ query });
  return (
    <UserList
      query={usersQuery}
      emptyState={{
        icon: 'magnify',
        title: 'No one by that name',
        message: 'Check the spelling, or ask them for their handle.',
      }}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
