import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { OwnEntryCard } from '../../components/journal/OwnEntryCard';
import { OwnEntrySkeleton } from '../../components/journal/OwnEntrySkeleton';
import { LogoMark } from '../../components/LogoMark';
import { NotificationsButton } from '../../components/NotificationsButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { QueryView } from '../../components/states/QueryView';
import { TabHeader } from '../../components/TabHeader';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useOwnEntry, type OwnEntry } from '../../hooks/useOwnEntry';
import { useCurrentUser } from '../../hooks/useSession';
import { useCurrentHour, useToday } from '../../hooks/useToday';
import { formatDayTitle } from '../../utils/dates';
import { formatGreeting } from './formatGreeting';
import { MemoryCard } from './MemoryCard';
import { MilestoneCard } from './MilestoneCard';
import { ReminderOffer } from './ReminderOffer';
import { StreakCard } from './StreakCard';
import { UnfinishedEntriesCard } from './UnfinishedEntriesCard';
import { useValueAfterTransition } from './useValueAfterTransition';
import { WritingPanel } from './WritingPanel';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  const today = useToday();
  const hour = useCurrentHour();
  const isNarrow = useIsNarrowScreen();
  const query = useOwnEntry(today);

  return (
    <Screen>
      <TabHeader
        overline={formatDayTitle(today, today)}
        title={formatGreeting(hour, isNarrow ? undefined : displayName)}
        actions={
          <>
            <IconButton
              icon="chart-bar"
              label="Stats"
              onPress={() => navigation.navigate('Stats')}
            />
            <NotificationsButton />
          </>
        }
      />
      <OfflineBanner
        message={
          query.currentData?.draft
            ? 'Offline. Your entry is safe on this phone.'
            : 'Offline. You can still write.'
        }
      />
      <ScreenScrollView onRefresh={query.refetch}>
        <MilestoneCard today={today} />
        <QueryView query={query} skeleton={<OwnEntrySkeleton />} isInline>
          {ownEntry => <TodayEntry ownEntry={ownEntry} />}
        </QueryView>
        <UnfinishedEntriesCard today={today} />
        <StreakCard today={today} />
        <ReminderOffer />
        <MemoryCard today={today} />
      </ScreenScrollView>
    </Screen>
  );
}

function TodayEntry({ ownEntry }: { ownEntry: OwnEntry }): ReactElement {
  const content = ownEntry.savedVersion?.content;
  const filledCount = useValueAfterTransition(content?.items.length ?? 0);
  if (content === undefined) {
    return <WritingPanel date={ownEntry.date} />;
  }
  return (
    <OwnEntryCard
      ownEntry={ownEntry}
      content={content}
      title="Today's gratitudes"
      leading={<LogoMark size={36} filledCount={filledCount} />}
    />
  );
}
