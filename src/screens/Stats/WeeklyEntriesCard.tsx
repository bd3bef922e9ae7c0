import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card, CardHeader } from '../../components/Card';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { DAYS_PER_WEEK, formatLocalDate } from '../../utils/dates';
import { ChartLabel } from './ChartLabel';
import type { WeekCount } from './statsPeriod';
import { formatEntryCount } from './statsText';

/** The most bars whose counts still fit above them on a 320-wide screen. */
const MAX_BARS_PER_ROW = 27;
const MAX_FULLY_LABELED_BAR_COUNT = 6;
const BAR_WIDTH_FRACTION = 0.76;
const CHART_HEIGHT = 84;

function formatWeekLabel({ startDate }: WeekCount): string {
  return formatLocalDate(startDate, 'MMM d');
}

export function WeeklyEntriesCard({ weeks }: { weeks: WeekCount[] }): ReactElement {
  const middleIndex = Math.ceil(weeks.length / 2);
  const rows =
    weeks.length > MAX_BARS_PER_ROW
      ? [weeks.slice(0, middleIndex), weeks.slice(middleIndex)]
      : [weeks];
  return (
    <Card>
      <CardHeader icon="chart-bar" title="Entries per week" />
      {rows.map(row => (
        <BarChart key={row[0].startDate} weeks={row} cornerRadius={rows.length > 1 ? 4 : 8} />
      ))}
    </Card>
  );
}

function BarChart({
  weeks,
  cornerRadius,
}: {
  weeks: WeekCount[];
  cornerRadius: number;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const columnPercent = 100 / weeks.length;
  const isFullyLabeled = weeks.length <= MAX_FULLY_LABELED_BAR_COUNT;
  const labeledWeeks = isFullyLabeled
    ? weeks
    : [weeks[0], weeks[Math.floor(weeks.length / 2)], weeks[weeks.length - 1]];
  const description = weeks
    .map(week => `Week of ${formatWeekLabel(week)}: ${formatEntryCount(week.entryCount)}`)
    .join('. ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.labels}>
        {weeks.map(({ startDate, entryCount }) => (
          <ChartLabel key={startDate} style={styles.columnLabel}>
            {entryCount}
          </ChartLabel>
        ))}
      </View>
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
      <View style={styles.labels}>
        {labeledWeeks.map(week => (
          <ChartLabel key={week.startDate} style={isFullyLabeled && styles.columnLabel}>
            {formatWeekLabel(week)}
          </ChartLabel>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chart: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  columnLabel: { flex: 1, textAlign: 'center' },
}));
