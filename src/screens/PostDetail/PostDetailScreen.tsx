import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryView } from '../../components/states/QueryView';
import { CardsSkeleton } from '../../components/states/Skeleton';
import { useCurrentUser } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../store/journal/draftsSlice';
import { formatDayTitle } from '../../utils/dates';
import { isSocialEntry } from '../../utils/isSocialEntry';
import { CommentComposer } from './CommentComposer';
import { JournalEntryView } from './JournalEntryView';
import { PostThread, type PostThreadHandle } from './PostThread';
import { useEntryQuery } from './useEntryQuery';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { entryId, startsAtComments = false } = route.params;
  const today = useToday();
  const userId = useCurrentUser().id;
  const threadRef = useRef<PostThreadHandle>(null);
  const inputRef = useRef<TextInput>(null);
  const entryQuery = useEntryQuery(entryId);
  const { currentData: entry, refetch } = entryQuery;
  const draft = useAppSelector(state =>
    entry?.authorId === userId ? selectDraft(state, entry.date) : undefined,
  );
  const dayTitle = entry ? formatDayTitle(entry.date, today) : '';
  // The server's copy would hide an edit that has not uploaded yet.
  const isJournalView = entry !== undefined && (draft !== undefined || !isSocialEntry(entry));

  return (
    <Screen key={entryId} avoidsKeyboard>
      {isJournalView ? (
        <StackHeader title="Entry" />
      ) : (
        <StackHeader title="Post" subtitle={dayTitle} />
      )}
      <OfflineBanner />
      <QueryView query={entryQuery} skeleton={<CardsSkeleton count={1} />}>
        {loadedEntry =>
          isJournalView ? (
            <JournalEntryView
              entry={loadedEntry}
              draft={draft}
              title={dayTitle}
              onRefresh={refetch}
            />
          ) : (
            <PostThread
              ref={threadRef}
              entry={loadedEntry}
              startsAtComments={startsAtComments}
              onCommentPress={() => inputRef.current?.focus()}
              onRefresh={refetch}
            />
          )
        }
      </QueryView>
      <CommentComposer
        ref={inputRef}
        entryId={entryId}
        canComment={entry !== undefined && !isJournalView}
        onSent={comment => threadRef.current?.appendComment(comment)}
      />
    </Screen>
  );
}
