import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { OfflineCard } from '../../components/journal/OfflineCard';
import { OwnEntryCard } from '../../components/journal/OwnEntryCard';
import { OwnEntrySkeleton } from '../../components/journal/OwnEntrySkeleton';
import { QueryView } from '../../components/states/QueryView';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOwnEntry } from '../../hooks/useOwnEntry';
import { useAppSelector } from '../../store/hooks';
import { selectHasAutosave } from '../../store/journal/autosavesSlice';
import { formatDayTitle, type LocalDate } from '../../utils/dates';

const EMPTY_DAY_TEXTS = {
  autosaved: { message: 'What you started is still here.', label: 'Continue writing' },
  today: { message: 'Nothing here yet. What has been good today?', label: "Write today's entry" },
  past: {
    message: "It's never too late. This day still counts toward your streak.",
    label: 'Write about this day',
  },
};

interface SelectedDayProps {
  date: LocalDate;
  today: LocalDate;
}

export function SelectedDay({ date, today }: SelectedDayProps): ReactElement {
  const query = useOwnEntry(date);
  const isOffline = useIsOffline();

  if (isOffline && query.error && query.currentData === undefined) {
    return (
      <OfflineCard
        title={formatDayTitle(date, today)}
        message="This entry is safe, but it isn't stored on this phone. It opens when you're back online."
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<OwnEntrySkeleton />} isInline>
      {ownEntry =>
        ownEntry.savedVersion ? (
          <OwnEntryCard
            ownEntry={ownEntry}
            content={ownEntry.savedVersion.content}
            title={formatDayTitle(date, today)}
          />
        ) : (
          <EmptyDayCard date={date} today={today} />
        )
      }
    </QueryView>
  );
}

function EmptyDayCard({ date, today }: SelectedDayProps): ReactElement {
  const navigation = useNavigation();
  const hasAutosave = useAppSelector(state => selectHasAutosave(state, date));
  const dayKind = date === today ? 'today' : 'past';
  const { message, label } = EMPTY_DAY_TEXTS[hasAutosave ? 'autosaved' : dayKind];
  return (
    <Card>
      <CardHeader title={formatDayTitle(date, today)} />
      <AppText color="textMuted">{message}</AppText>
      <Button
        variant="tonal"
        icon="pencil-outline"
        label={label}
        onPress={() => navigation.navigate('EntryEditor', { date })}
      />
    </Card>
  );
}
