import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryView } from '../../components/states/QueryView';
import { useFirstDayOfWeek } from '../../hooks/useFirstDayOfWeek';
import { useToday } from '../../hooks/useToday';
import { useGetStatsQuery, useListEntryDatesQuery } from '../../services/api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectWrittenDates } from '../../store/journal/journalCache';
import { ChartsSkeleton } from './ChartsSkeleton';
import { ServerStats } from './ServerStats';
import { MIN_ENTRY_COUNT, StatsEmptyState } from './StatsEmptyState';
import {
  computePeriod,
  countEntriesByWeek,
  filterByPeriod,
  RANGE_LABELS,
  type StatsRange,
} from './statsPeriod';
import { WeeklyEntriesCard } from './WeeklyEntriesCard';
import { YearGridCard } from './YearGridCard';

const RANGES = Object.keys(RANGE_LABELS) as StatsRange[];
const RANGE_OPTIONS = RANGES.map(value => ({ value, label: RANGE_LABELS[value] }));

export function StatsScreen(): ReactElement {
  const today = useToday();
  const firstDayOfWeek = useFirstDayOfWeek();
  const [range, setRange] = useState<StatsRange>('days');
  const period = computePeriod(range, today, firstDayOfWeek);
  const datesQuery = useListEntryDatesQuery();
  const statsQuery = useGetStatsQuery(period);
  // Drafts count, as they do in the calendar and the streak.
  const entryDates = filterByPeriod([...useAppSelector(selectWrittenDates)], period);

  function renderCharts(): ReactElement {
    if (entryDates.length < MIN_ENTRY_COUNT) {
      return <StatsEmptyState entryDates={entryDates} range={range} today={today} />;
    }
    // The first two cards need only the stored dates, so they work offline in every range.
    return (
      <>
        <WeeklyEntriesCard weeks={countEntriesByWeek(entryDates, period, firstDayOfWeek)} />
        {range === 'months' && <YearGridCard entryDates={entryDates} period={period} />}
        <ServerStats query={statsQuery} entryCount={entryDates.length} range={range} />
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Stats" />
      <OfflineBanner />
      <ScreenScrollView onRefresh={() => Promise.all([datesQuery.refetch(), statsQuery.refetch()])}>
        <SegmentedControl label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
        <QueryView query={datesQuery} skeleton={<ChartsSkeleton count={3} />} isInline>
          {renderCharts}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}
