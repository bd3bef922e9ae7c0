import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useFirstDayOfWeek } from '../../hooks/useFirstDayOfWeek';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { formatLocalDate, type LocalDate } from '../../utils/dates';
import { DayCell } from './DayCell';
import { getMonth, listMonthWeeks } from './months';

export interface MonthGridProps {
  month: LocalDate;
  today: LocalDate;
  writtenDates: ReadonlySet<LocalDate>;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function MonthGrid({
  month,
  today,
  writtenDates,
  selectedDate,
  onSelect,
}: MonthGridProps): ReactElement {
  const styles = useStyles();
  const weeks = listMonthWeeks(month, useFirstDayOfWeek());
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(date => (
          <AppText
            key={date}
            variant="metadata"
            weight="bold"
            color="textSubtle"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.column}
          >
            {formatLocalDate(date, 'EEEEE')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date => (
            <View key={date} style={styles.column}>
              {getMonth(date) === month && (
                <DayCell
                  date={date}
                  today={today}
                  isWritten={writtenDates.has(date)}
                  isSelected={date === selectedDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { gap: spacing.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
}));
