import type { ReactElement } from 'react';

import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { formatDayTitle } from '../../utils/dates';
import { PostThread } from './PostThread';
import { useEntryQuery } from './useEntryQuery';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const today = useToday();
  const entryQuery = useEntryQuery(route.params.entryId);
  const date = entryQuery.currentData?.date;
  return (
    <Screen avoidsKeyboard>
      <StackHeader title="Post" subtitle={date && formatDayTitle(date, today)} />
      <OfflineBanner />
      <QueryView query={entryQuery} skeleton={<CardsSkeleton count={1} />}>
        {entry => <PostThread key={entry.id} entry={entry} onRefresh={entryQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
