import type { ReactElement } from 'react';

import { OfflineCard } from '../../components/journal/OfflineCard';
import { QueryView } from '../../components/states/QueryView';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Stats } from '../../services/api/generated';
import type { QueryResult } from '../../services/api/queryResult';
import { ChartsSkeleton } from './ChartsSkeleton';
import { EmotionsCard } from './EmotionsCard';
import type { StatsRange } from './statsPeriod';
import { SummaryCard } from './SummaryCard';
import { TopWordsCard } from './TopWordsCard';

interface ServerStatsProps {
  query: QueryResult<Stats>;
  /** Includes drafts, unlike the server's count. */
  entryCount: number;
  range: StatsRange;
}

/** The cards whose figures the server computes. */
export function ServerStats({ query, entryCount, range }: ServerStatsProps): ReactElement {
  const isOffline = useIsOffline();
  if (isOffline && query.error && query.currentData === undefined) {
    return (
      <OfflineCard title="Moods and top words" message="They appear when you're back online." />
    );
  }
  return (
    <QueryView query={query} skeleton={<ChartsSkeleton count={2} />} isInline>
      {({ previousEntryCount, emotionCounts, topWords }) => (
        <>
          <SummaryCard
            entryCount={entryCount}
            previousEntryCount={previousEntryCount}
            range={range}
          />
          <EmotionsCard emotionCounts={emotionCounts} />
          <TopWordsCard topWords={topWords} />
        </>
      )}
    </QueryView>
  );
}
