import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card, CardHeader } from '../../components/Card';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { DAYS_PER_WEEK, formatLocalDate } from '../../utils/dates';
import { ChartLabel } from './ChartLabel';
import type { WeekCount } from './statsPeriod';
import { formatEntryCount } from './statsText';

/** More bars than this leave no room for a count above each. */
const MAX_COUNTED_BAR_COUNT = 12;
/** More bars than this leave no room for a date below each. */
const MAX_DATED_BAR_COUNT = 6;
const BAR_WIDTH_FRACTION = 0.76;
const CHART_HEIGHT = 84;

function formatWeekLabel({ startDate }: WeekCount): string {
  return formatLocalDate(startDate, 'MMM d');
}

export function WeeklyEntriesCard({ weeks }: { weeks: WeekCount[] }): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const hasCounts = weeks.length <= MAX_COUNTED_BAR_COUNT;
  const hasEveryDate = weeks.length <= MAX_DATED_BAR_COUNT && !isNarrow;
  const datedWeeks = hasEveryDate
    ? weeks
    : [weeks[0], weeks[Math.floor(weeks.length / 2)], weeks[weeks.length - 1]];
  const description = weeks
    .map(week => `Week of ${formatWeekLabel(week)}: ${formatEntryCount(week.entryCount)}`)
    .join('. ');

  return (
    <Card>
      <CardHeader icon="chart-bar" title="Entries per week" />
      <View accessible role="img" aria-label={description} style={styles.chart}>
        {hasCounts && (
          <View style={styles.labels}>
            {weeks.map(({ startDate, entryCount }) => (
              <ChartLabel key={startDate} style={styles.columnLabel}>
                {entryCount}
              </ChartLabel>
            ))}
          </View>
        )}
        <Bars weeks={weeks} cornerRadius={hasCounts ? 8 : 2} />
        <View style={styles.labels}>
          {datedWeeks.map(week => (
            <ChartLabel key={week.startDate} style={hasEveryDate && styles.columnLabel}>
              {formatWeekLabel(week)}
            </ChartLabel>
          ))}
        </View>
      </View>
      {!hasCounts && (
        <AppText variant="metadata" color="textMuted">
          A full bar is all seven days.
        </AppText>
      )}
    </Card>
  );
}

function Bars({ weeks, cornerRadius }: { weeks: WeekCount[]; cornerRadius: number }): ReactElement {
  const { colors } = useTheme();
  const columnPercent = 100 / weeks.length;
  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      {weeks.map(({ startDate, entryCount }, index) => {
        const barHeight = (CHART_HEIGHT * entryCount) / DAYS_PER_WEEK;
        const column = {
          x: `${(index + (1 - BAR_WIDTH_FRACTION) / 2) * columnPercent}%`,
          width: `${BAR_WIDTH_FRACTION * columnPercent}%`,
          rx: cornerRadius,
        };
        return (
          <Fragment key={startDate}>
            <Rect {...column} height={CHART_HEIGHT} fill={colors.primaryContainer} />
            <Rect
              {...column}
              y={CHART_HEIGHT - barHeight}
              height={barHeight}
              fill={colors.primary}
            />
          </Fragment>
        );
      })}
    </Svg>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chart: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  columnLabel: { flex: 1, textAlign: 'center' },
}));
