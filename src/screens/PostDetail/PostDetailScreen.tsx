import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryView } from '../../components/states/QueryView';
import { CardsSkeleton } from '../../components/states/Skeleton';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { formatDayTitle } from '../../utils/dates';
import { isSocialEntry } from '../../utils/isSocialEntry';
import { CommentComposer } from './CommentComposer';
import { PostThread, type PostThreadHandle } from './PostThread';
import { PrivateEntry } from './PrivateEntry';
import { useEntryQuery } from './useEntryQuery';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { entryId } = route.params;
  const today = useToday();
  const threadRef = useRef<PostThreadHandle>(null);
  const inputRef = useRef<TextInput>(null);
  const entryQuery = useEntryQuery(entryId);
  const { currentData, refetch } = entryQuery;
  return (
    <Screen key={entryId} avoidsKeyboard>
      <StackHeader
        title={currentData?.visibility === 'private' ? 'Entry' : 'Post'}
        subtitle={currentData && formatDayTitle(currentData.date, today)}
      />
      <OfflineBanner />
      <QueryView query={entryQuery} skeleton={<CardsSkeleton count={1} />}>
        {entry =>
          isSocialEntry(entry) ? (
            <PostThread
              ref={threadRef}
              entry={entry}
              onCommentPress={() => inputRef.current?.focus()}
              onRefresh={refetch}
            />
          ) : (
            <PrivateEntry entry={entry} onRefresh={refetch} />
          )
        }
      </QueryView>
      <CommentComposer
        ref={inputRef}
        entryId={entryId}
        canComment={currentData !== undefined && isSocialEntry(currentData)}
        onSent={comment => threadRef.current?.appendComment(comment)}
      />
    </Screen>
  );
}
