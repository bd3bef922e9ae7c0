import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFocusGuard } from '../../hooks/useFocusGuard';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useCurrentUser } from '../../hooks/useSession';
import { useStartConversation } from '../../hooks/useStartConversation';
import { useListConversationPagesInfiniteQuery } from '../../services/api/chatApi';
import { flattenPages } from '../../services/api/cursorPaging';
import type { UserSummary } from '../../services/api/generated';
import {
  useListFolloweePagesInfiniteQuery,
  useSearchUserPagesInfiniteQuery,
} from '../../services/api/usersApi';
import { createStyles } from '../../theme/createStyles';
import { SearchField } from '../forms/SearchField';
import { PagedList } from '../lists/PagedList';
import { SectionLabel } from '../lists/SectionLabel';
import { UserRow } from '../social/UserRow';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { OfflineBanner } from '../states/OfflineBanner';
import { Spinner } from '../states/Spinner';

const NO_SUGGESTIONS: EmptyStateProps = {
  icon: 'account-search-outline',
  title: "Who's it for?",
  message: 'Search by name or handle. People you follow will show up here.',
};
const NO_MATCHES: EmptyStateProps = {
  icon: 'magnify',
  title: 'No one found',
  message: 'Check the spelling, or try their handle.',
};

interface RecipientPickerProps {
  /** Shown above the search field until the user types. */
  introduction?: ReactNode;
  /** Called only for a user who can be messaged. */
  onPick(chatId: string, user: UserSummary): void;
}

/** Lists conversation partners and followees, or the users who match a search. */
export function RecipientPicker({ introduction, onPick }: RecipientPickerProps): ReactElement {
  const styles = useStyles();
  const currentUser = useCurrentUser();
  const runIfFocused = useFocusGuard();
  const { startConversation, pendingUserId } = useStartConversation();
  const [searchText, setSearchText] = useState('');
  const query = useSearchQuery(searchText);
  const isSearching = query !== '';

  const searchQuery = useSearchUserPagesInfiniteQuery({ query }, { skip: !isSearching });
  const followeesQuery = useListFolloweePagesInfiniteQuery(currentUser.id);
  const conversations = flattenPages(useListConversationPagesInfiniteQuery().data);
  const candidates: UserSummary[] = isSearching
    ? flattenPages(searchQuery.currentData)
    : [...conversations.map(({ peer }) => peer), ...flattenPages(followeesQuery.currentData)];
  const usersById = new Map(candidates.map(user => [user.id, user]));
  usersById.delete(currentUser.id);

  async function handlePress(user: UserSummary): Promise<void> {
    const chatId = pendingUserId === undefined ? await startConversation(user) : undefined;
    if (chatId !== undefined) {
      runIfFocused(() => onPick(chatId, user));
    }
  }

  return (
    <>
      <OfflineBanner message="Offline. A new conversation needs a connection." />
      <PagedList
        variant="group"
        query={isSearching ? searchQuery : followeesQuery}
        items={[...usersById.values()]}
        keyExtractor={user => user.id}
        keyboardDismissMode="on-drag"
        renderItem={({ item: user }) => (
          <UserRow
            user={user}
            trailing={user.id === pendingUserId && <Spinner />}
            onPress={() => handlePress(user)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {searchText === '' && introduction}
            <SearchField label="Search people" value={searchText} onChangeText={setSearchText} />
            <View>
              {usersById.size > 0 && <SectionLabel title={isSearching ? 'Results' : 'Suggested'} />}
            </View>
          </View>
        }
        emptyState={<EmptyState {...(isSearching ? NO_MATCHES : NO_SUGGESTIONS)} />}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md },
}));
