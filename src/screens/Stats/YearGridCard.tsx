import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card, CardHeader } from '../../components/Card';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { parseLocalDate, type LocalDate } from '../../utils/dates';
import { ChartLabel } from './ChartLabel';
import { filterByPeriod, type Period } from './statsPeriod';
import { formatEntryCount } from './statsText';

const COLUMN_PERCENT = 100 / 31;
const CELL_WIDTH_FRACTION = 0.78;
const CELL_HEIGHT = 12;

function listMonthDates(month: Date): LocalDate[] {
  const prefix = format(month, 'yyyy-MM');
  return Array.from(
    { length: getDaysInMonth(month) },
    (_, index) => `${prefix}-${String(index + 1).padStart(2, '0')}`,
  );
}

interface YearGridCardProps {
  entryDates: LocalDate[];
  period: Period;
}

/** One row per month and one cell per date, filled if that date has an entry. */
export function YearGridCard({ entryDates, period }: YearGridCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const writtenDates = new Set(entryDates);
  const months = eachMonthOfInterval({
    start: parseLocalDate(period.from),
    end: parseLocalDate(period.to),
  });

  function renderMonth(month: Date): ReactElement {
    const dates = filterByPeriod(listMonthDates(month), period);
    const entryCount = dates.filter(date => writtenDates.has(date)).length;
    return (
      <View
        key={dates[0]}
        accessible
        role="img"
        aria-label={`${format(month, 'MMMM yyyy')}: ${formatEntryCount(entryCount)}`}
        style={styles.row}
      >
        <ChartLabel style={styles.month}>{format(month, 'MMM')}</ChartLabel>
        <View style={styles.cells}>
          <Svg width="100%" height={CELL_HEIGHT}>
            {dates.map((date, index) => (
              <Rect
                key={date}
                x={`${index * COLUMN_PERCENT}%`}
                width={`${CELL_WIDTH_FRACTION * COLUMN_PERCENT}%`}
                height={CELL_HEIGHT}
                rx={2}
                fill={writtenDates.has(date) ? colors.primary : colors.primaryContainer}
              />
            ))}
          </Svg>
        </View>
        <ChartLabel align="right" style={styles.count}>
          {entryCount}
        </ChartLabel>
      </View>
    );
  }

  return (
    <Card>
      <CardHeader icon="calendar-heart" title="Your year, day by day" />
      <View>{months.map(renderMonth)}</View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { width: 30 },
  cells: { flex: 1 },
  count: { width: 18 },
}));
