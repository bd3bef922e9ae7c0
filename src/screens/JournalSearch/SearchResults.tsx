import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OwnEntrySkeleton } from '../../components/journal/OwnEntrySkeleton';
import { PagedList } from '../../components/lists/PagedList';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyState } from '../../components/states/EmptyState';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToday } from '../../hooks/useToday';
import type { Emotion } from '../../services/api/generated';
import { useSearchJournalInfiniteQuery } from '../../services/api/journalApi';
import { EMOTION_LABELS } from '../../utils/emotions';
import { SearchResultCard } from './SearchResultCard';

interface SearchResultsProps {
  query: string;
  emotion?: Emotion;
  onClearEmotion(): void;
}

/** Without `query` and `emotion`, it lists the whole journal. */
export function SearchResults({
  query,
  emotion,
  onClearEmotion,
}: SearchResultsProps): ReactElement {
  const today = useToday();
  const isOffline = useIsOffline();
  const resultsQuery = useSearchJournalInfiniteQuery({ query, emotion });

  if (isOffline && resultsQuery.currentData === undefined) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="wifi-off"
          title="Search needs a connection"
          message="Your results will appear as soon as you're back online."
        />
      </ScreenScrollView>
    );
  }
  return (
    <PagedList
      // A new search starts at the top of the list.
      key={`${emotion}:${query}`}
      query={resultsQuery}
      keyboardDismissMode="on-drag"
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <SearchResultCard entry={item} query={query} today={today} />}
      skeleton={<OwnEntrySkeleton count={3} />}
      emptyState={
        <NoResultsState query={query} emotion={emotion} onClearEmotion={onClearEmotion} />
      }
    />
  );
}

function NoResultsState({ query, emotion, onClearEmotion }: SearchResultsProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();

  if (emotion !== undefined) {
    return (
      <EmptyState
        icon="magnify"
        title="No entries match"
        message={`Nothing turned up under ${EMOTION_LABELS[emotion]}.`}
        action={{ label: 'Search any mood', variant: 'tonal', onPress: onClearEmotion }}
      />
    );
  }
  return query === '' ? (
    <EmptyState
      icon="book-search-outline"
      title="Nothing to search yet"
      message="Everything you write can be found here, private entries too."
      action={{
        label: "Write today's entry",
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('EntryEditor', { date: today }),
      }}
    />
  ) : (
    <EmptyState
      icon="magnify"
      title="No entries match"
      message="Try fewer words, or just the start of one."
    />
  );
}
