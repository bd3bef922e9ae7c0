import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { OwnEntryCard } from '../../components/journal/OwnEntryCard';
import { QueryView } from '../../components/states/QueryView';
import { CardsSkeleton } from '../../components/states/Skeleton';
import { useOwnEntry } from '../../hooks/useOwnEntry';
import { formatDayTitle, type LocalDate } from '../../utils/dates';

export function SelectedDay({ date, today }: { date: LocalDate; today: LocalDate }): ReactElement {
  const navigation = useNavigation();
  const query = useOwnEntry(date);
  const title = formatDayTitle(date, today);
  const isToday = date === today;

  return (
    <QueryView query={query} skeleton={<CardsSkeleton count={1} />} isInline>
      {ownEntry =>
        ownEntry.savedVersion ? (
          <OwnEntryCard ownEntry={ownEntry} content={ownEntry.savedVersion.content} title={title} />
        ) : (
          <Card>
            <CardHeader title={title} />
            <AppText color="textMuted">
              {isToday
                ? 'Nothing here yet. What has been good today?'
                : "It's never too late. This day still counts toward your streak."}
            </AppText>
            <Button
              variant="tonal"
              icon="pencil-outline"
              label={isToday ? "Write today's entry" : 'Write about this day'}
              onPress={() => navigation.navigate('EntryEditor', { date })}
            />
          </Card>
        )
      }
    </QueryView>
  );
}
