import type { ReactElement } from 'react';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useOwnEntry } from '../../hooks/useOwnEntry';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { formatShortDayTitle } from '../../utils/dates';
import { EntryEditor } from './EntryEditor';

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>): ReactElement {
  const { date, emotion, communityId } = route.params;
  const title = formatShortDayTitle(date, useToday());
  const query = useOwnEntry(date);

  return (
    <Screen>
      {query.currentData === undefined && <StackHeader title={title} backVariant="close" />}
      <QueryView query={query}>
        {ownEntry => (
          <EntryEditor
            key={date}
            title={title}
            ownEntry={ownEntry}
            initialEmotion={emotion}
            communityId={communityId}
          />
        )}
      </QueryView>
    </Screen>
  );
}
