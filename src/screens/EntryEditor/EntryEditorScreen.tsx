import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { QueryView } from '../../components/states/QueryView';
import { useOwnEntry } from '../../hooks/useOwnEntry';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectHasAutosave } from '../../store/journal/autosavesSlice';
import { formatShortDayTitle } from '../../utils/dates';
import { EditorSkeleton } from './EditorSkeleton';
import { EntryEditor } from './EntryEditor';

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>): ReactElement {
  const { date, emotion, communityId } = route.params;
  const title = formatShortDayTitle(date, useToday());
  const query = useOwnEntry(date);
  const hasAutosave = useAppSelector(state => selectHasAutosave(state, date));
  // An autosave is a complete version, so it stays editable while the saved one cannot load.
  const currentData = query.currentData ?? (hasAutosave ? { date } : undefined);

  return (
    <Screen>
      {currentData === undefined && <StackHeader title={title} backVariant="close" />}
      <QueryView query={{ ...query, currentData }} skeleton={<EditorSkeleton />}>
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
