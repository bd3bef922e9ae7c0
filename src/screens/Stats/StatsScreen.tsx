import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { OfflineCard } from '../../components/journal/OfflineCard';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryView } from '../../components/states/QueryView';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useFirstDayOfWeek } from '../../hooks/useFirstDayOfWeek';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useToday } from '../../hooks/useToday';
import { useGetStatsQuery, useListEntryDatesQuery } from '../../services/api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectWrittenDates } from '../../store/journal/journalCache';
import { EmotionsCard } from './EmotionsCard';
import { MIN_ENTRY_COUNT, StatsEmptyState } from './StatsEmptyState';
import {
  computePeriod,
  countEntriesByWeek,
  filterByPeriod,
  RANGE_LABELS,
  type StatsRange,
} from './statsPeriod';
import { SummaryCard } from './SummaryCard';
import { TopWordsCard } from './TopWordsCard';
import { WeeklyEntriesCard } from './WeeklyEntriesCard';
import { YearGridCard } from './YearGridCard';

const RANGES = Object.keys(RANGE_LABELS) as StatsRange[];
const RANGE_OPTIONS = RANGES.map(value => ({ value, label: RANGE_LABELS[value] }));

export function StatsScreen(): ReactElement {
  const today = useToday();
  const firstDayOfWeek = useFirstDayOfWeek();
  const isOffline = useIsOffline();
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
        {isOffline && statsQuery.error && statsQuery.currentData === undefined ? (
          <OfflineCard title="Moods and top words" message="They appear when you're back online." />
        ) : (
          <QueryView query={statsQuery} skeleton={<ChartsSkeleton count={2} />} isInline>
            {stats => (
              <>
                <SummaryCard
                  entryCount={entryDates.length}
                  previousEntryCount={stats.previousEntryCount}
                  range={range}
                />
                <EmotionsCard emotionCounts={stats.emotionCounts} />
                <TopWordsCard topWords={stats.topWords} />
              </>
            )}
          </QueryView>
        )}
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

function ChartsSkeleton({ count }: { count: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="55%" height={28} />
          <SkeletonBlock height={110} />
        </Card>
      ))}
    </Skeleton>
  );
}
