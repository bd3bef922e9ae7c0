import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/states/EmptyState';
import type { LocalDate } from '../../utils/dates';
import { RANGE_LABELS, type StatsRange } from './statsPeriod';

/** The number of entries that the selected range needs for its charts. */
export const MIN_ENTRY_COUNT = 3;

interface StatsEmptyStateProps {
  entryDates: LocalDate[];
  range: StatsRange;
  today: LocalDate;
}

export function StatsEmptyState({ entryDates, range, today }: StatsEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  const action: ButtonProps = entryDates.includes(today)
    ? {
        label: 'Add an earlier day',
        icon: 'calendar-heart',
        onPress: () => navigation.navigate('Calendar'),
      }
    : {
        label: "Write today's entry",
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('EntryEditor', { date: today }),
      };
  const progress =
    entryDates.length > 0 ? ` Just ${MIN_ENTRY_COUNT - entryDates.length} to go.` : '';
  return (
    <EmptyState
      icon="chart-bar"
      title="Your patterns will show here"
      message={`Charts appear once you have ${MIN_ENTRY_COUNT} entries in the last ${RANGE_LABELS[range]}.${progress}`}
      action={action}
    />
  );
}
