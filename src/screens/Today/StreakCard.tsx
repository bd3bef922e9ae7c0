import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { Banner } from '../../components/states/Banner';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useStreaks, type StreakSummary } from '../../hooks/useStreaks';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import type { LocalDate } from '../../utils/dates';
import { formatCount } from '../../utils/formatCount';
import { useValueAfterTransition } from './useValueAfterTransition';
import { WeekStrip } from './WeekStrip';

export function StreakCard({ today }: { today: LocalDate }): ReactElement {
  const summary = useStreaks();
  if (summary.isLoaded) {
    return <LoadedStreakCard summary={summary} today={today} />;
  }
  return (
    <StreakCardLayout title="Your streak">
      {summary.error ? (
        <Banner
          variant="inset"
          icon="alert-circle-outline"
          message="We couldn't load your journal."
          action={{ label: 'Retry', onPress: () => summary.refetch() }}
        />
      ) : (
        <Skeleton>
          <SkeletonBlock height={56} />
        </Skeleton>
      )}
    </StreakCardLayout>
  );
}

function LoadedStreakCard({
  summary,
  today,
}: {
  summary: StreakSummary;
  today: LocalDate;
}): ReactElement {
  const current = useValueAfterTransition(summary.current);
  const longest = useValueAfterTransition(summary.longest);
  const writtenDates = useValueAfterTransition(summary.writtenDates);
  return (
    <StreakCardLayout
      title={`${current.toLocaleString('en-US')}-day streak`}
      subtitle={longest === 0 ? 'Start one today' : `Longest: ${formatCount(longest, 'day')}`}
    >
      <WeekStrip today={today} writtenDates={writtenDates} />
    </StreakCardLayout>
  );
}

interface StreakCardLayoutProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

function StreakCardLayout({ title, subtitle, children }: StreakCardLayoutProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const calendarProps = { label: 'Calendar', onPress: () => navigation.navigate('Calendar') };
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconCircle icon="fire" size={40} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="cardTitle"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="metadata"
              color="textSubtle"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {isNarrow ? (
          <IconButton
            {...calendarProps}
            icon="calendar-heart"
            variant="tonal"
            color="primaryText"
          />
        ) : (
          <TextButton {...calendarProps} hasChevron />
        )}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
}));
