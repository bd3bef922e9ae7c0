import { useState, type ReactElement } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { hasConflict, type Draft } from '../../services/sync/draft';
import { useAppSelector } from '../../store/hooks';
import { selectDraft } from '../../store/journal/draftsSlice';
import { formatDayTitle } from '../../utils/dates';
import { ConflictSummary } from './ConflictSummary';
import { omitDeletedMedia } from './omitDeletedMedia';
import { useConflictActions } from './useConflictActions';
import { VersionCard } from './VersionCard';

export function EntryConflictScreen({
  navigation,
  route,
}: ScreenProps<'EntryConflict'>): ReactElement {
  const { date } = route.params;
  const today = useToday();
  // The versions stay on screen while it closes after the user's choice.
  const [draft] = useState(useAppSelector(state => selectDraft(state, date)));

  return (
    <Screen>
      <StackHeader title="Review entry" subtitle={formatDayTitle(date, today)} />
      {draft && hasConflict(draft) ? (
        <ConflictChoices draft={draft} />
      ) : (
        <EmptyState
          icon="check"
          title="Nothing to review"
          message="There is only one version of this entry now."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

function ConflictChoices({ draft }: { draft: Draft }): ReactElement {
  const { keepLocalVersion, discardLocalVersion, combineVersions } = useConflictActions(draft);
  const remoteEntry = draft.failure?.currentEntry;
  const content = omitDeletedMedia(draft.content, remoteEntry);
  const localCardProps = {
    icon: 'cellphone',
    title: 'This phone',
    content,
    deletedMediaCount: draft.content.media.length - content.media.length,
  } as const;

  if (remoteEntry === undefined) {
    return (
      <>
        <ScreenScrollView>
          <ConflictSummary
            icon="trash-can-outline"
            title="Deleted on another device"
            message="What you wrote here is still safe."
          />
          <VersionCard
            {...localCardProps}
            action={{
              label: 'Discard',
              icon: 'trash-can-outline',
              tone: 'neutral',
              'aria-label': "Discard this phone's version",
              onPress: discardLocalVersion,
            }}
          />
        </ScreenScrollView>
        <BottomBar>
          <Button label="Restore entry" icon="restore" onPress={keepLocalVersion} />
        </BottomBar>
      </>
    );
  }

  return (
    <>
      <ScreenScrollView>
        <ConflictSummary
          icon="call-split"
          title="This day has two versions"
          message="Keep one, or combine them and edit the result."
        />
        <VersionCard
          {...localCardProps}
          action={{
            label: 'Keep',
            icon: 'check',
            'aria-label': "Keep this phone's version",
            onPress: keepLocalVersion,
          }}
        />
        <VersionCard
          icon="devices"
          title="Other device"
          content={remoteEntry}
          action={{
            label: 'Keep',
            icon: 'check',
            'aria-label': "Keep the other device's version",
            onPress: discardLocalVersion,
          }}
        />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Combine both"
          icon="call-merge"
          onPress={() => combineVersions(remoteEntry)}
        />
      </BottomBar>
    </>
  );
}
