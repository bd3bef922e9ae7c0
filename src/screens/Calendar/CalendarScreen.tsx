import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import { ErrorState } from '../../components/states/ErrorState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useStreaks } from '../../hooks/useStreaks';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalDate } from '../../utils/dates';
import { CalendarSkeleton } from './CalendarSkeleton';
import { MonthCard } from './MonthCard';
import { SelectedDay } from './SelectedDay';
import { StreakTiles } from './StreakTiles';

/** How much of a chosen day's card is scrolled into view. */
const MIN_VISIBLE_ENTRY_HEIGHT = 170;

export function CalendarScreen({ navigation, route }: ScreenProps<'Calendar'>): ReactElement {
  const initialDate = route.params?.date;
  return (
    <Screen>
      <StackHeader
        title="Calendar"
        actions={
          <IconButton
            icon="magnify"
            label="Search your journal"
            onPress={() => navigation.navigate('JournalSearch')}
          />
        }
      />
      <OfflineBanner />
      <CalendarContent key={initialDate} initialDate={initialDate} />
    </Screen>
  );
}

function CalendarContent({ initialDate }: { initialDate?: LocalDate }): ReactElement {
  const today = useToday();
  const { writtenDates, isLoaded, error, refetch, ...streaks } = useStreaks();
  const [chosenDate, setChosenDate] = useState(initialDate);
  const selectedDate = chosenDate ?? today;
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [entryOffset, setEntryOffset] = useState(0);
  const isMeasured = viewportHeight > 0 && entryOffset > 0;

  // Paging to a longer month also moves the entry, and must not scroll.
  const scrollToEntry = useEffectEvent(() => {
    const scrollOffset = entryOffset + MIN_VISIBLE_ENTRY_HEIGHT - viewportHeight;
    if (scrollOffset > 0) {
      scrollViewRef.current?.scrollTo({ y: scrollOffset });
    }
  });

  useEffect(() => {
    if (isMeasured && chosenDate !== undefined) {
      scrollToEntry();
    }
  }, [chosenDate, isMeasured]);

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
    >
      {isLoaded && (
        <>
          <StreakTiles streaks={streaks} />
          <MonthCard
            today={today}
            writtenDates={writtenDates}
            selectedDate={selectedDate}
            onSelect={setChosenDate}
          />
          <View onLayout={event => setEntryOffset(event.nativeEvent.layout.y)}>
            <SelectedDay date={selectedDate} today={today} />
          </View>
        </>
      )}
      {!isLoaded && (error ? <ErrorState error={error} onRetry={refetch} /> : <CalendarSkeleton />)}
    </ScreenScrollView>
  );
}
