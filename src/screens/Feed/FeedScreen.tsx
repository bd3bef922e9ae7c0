import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/lists/PagedList';
import { NotificationsButton } from '../../components/NotificationsButton';
import { PillButton } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { PostCard } from '../../components/social/PostCard';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { TabHeader } from '../../components/TabHeader';
import { useErrorToast } from '../../hooks/useErrorToast';
import { flattenPages } from '../../services/api/cursorPaging';
import { useListFeedPagesInfiniteQuery } from '../../services/api/feedApi';
import type { Entry } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { FeedEnd } from './FeedEnd';
import { useNewPosts } from './useNewPosts';

// An automatic refetch would insert posts above the reader. useNewPosts covers these events.
const QUERY_OPTIONS = { refetchOnFocus: false, refetchOnReconnect: false };

export function FeedScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const listRef = useRef<FlashListRef<Entry>>(null);
  const feedQuery = useListFeedPagesInfiniteQuery(undefined, QUERY_OPTIONS);
  const { hasNewPosts, dismissNewPosts } = useNewPosts(flattenPages(feedQuery.currentData));
  const openSearch = (): void => navigation.navigate('Search');

  function showNewPosts(): void {
    dismissNewPosts();
    listRef.current?.scrollToTop({ animated: true });
    feedQuery.refetch().unwrap().catch(showError);
  }

  return (
    <Screen>
      <TabHeader
        title="Feed"
        actions={
          <>
            <IconButton icon="magnify" label="Search" onPress={openSearch} />
            <NotificationsButton />
          </>
        }
      />
      <OfflineBanner message="Offline. Likes and comments are paused." />
      <View style={styles.content}>
        <PagedList
          ref={listRef}
          query={feedQuery}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => <PostCard entry={item} />}
          onRefresh={dismissNewPosts}
          endFooter={<FeedEnd onFindPeople={openSearch} />}
          emptyState={
            <EmptyState
              icon="account-heart-outline"
              title="Good things are better shared"
              message="Follow a friend, and what they are grateful for will show up here."
              action={{ label: 'Find people', icon: 'magnify', onPress: openSearch }}
            />
          }
        />
        {hasNewPosts && (
          <PillButton
            label="New posts"
            icon="arrow-up"
            tone="primary"
            aria-live="polite"
            style={styles.newPosts}
            onPress={showNewPosts}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The area overlaps the header, so that the indicator clears the first post's author.
  content: { flex: 1, marginTop: -spacing.xl, paddingTop: spacing.xl, pointerEvents: 'box-none' },
  newPosts: { position: 'absolute', top: 0, alignSelf: 'center' },
}));
