import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Banner } from '../../components/states/Banner';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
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
  if (summary.error) {
    return (
      <Banner
        variant="inset"
        icon="alert-circle-outline"
        message="We couldn't load your journal."
        action={{ label: 'Retry', onPress: () => summary.refetch() }}
      />
    );
  }
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="55%" height={44} />
        <SkeletonBlock height={54} />
      </Card>
    </Skeleton>
  );
}

function LoadedStreakCard({
  summary,
  today,
}: {
  summary: StreakSummary;
  today: LocalDate;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const current = useValueAfterTransition(summary.current);
  const longest = useValueAfterTransition(summary.longest);
  const writtenDates = useValueAfterTransition(summary.writtenDates);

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
            {`${current.toLocaleString('en-US')}-day streak`}
          </AppText>
          <AppText
            variant="metadata"
            color="textSubtle"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {longest === 0 ? 'Start one today' : `Longest: ${formatCount(longest, 'day')}`}
          </AppText>
        </View>
        <TextButton label="Calendar" hasChevron onPress={() => navigation.navigate('Calendar')} />
      </View>
      <WeekStrip today={today} writtenDates={writtenDates} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
}));
