import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/overlays/Sheet';
import { Touchable } from '../../components/Touchable';
import { useFirstDayOfWeek } from '../../hooks/useFirstDayOfWeek';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { addLocalDays, formatLocalDate, type LocalDate } from '../../utils/dates';
import { DayCell } from './DayCell';
import { MonthPicker } from './MonthPicker';
import { addLocalMonths, getMonth, listMonthWeeks } from './months';
import { PeriodStepper } from './PeriodStepper';

interface MonthCardProps {
  today: LocalDate;
  writtenDates: ReadonlySet<LocalDate>;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function MonthCard({
  today,
  writtenDates,
  selectedDate,
  onSelect,
}: MonthCardProps): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(getMonth(selectedDate));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weeks = listMonthWeeks(month, useFirstDayOfWeek());
  const title = formatLocalDate(month, 'MMMM yyyy');
  // After westward travel, the newest entry can be dated tomorrow.
  const tomorrow = addLocalDays(today, 1);
  const lastMonth = getMonth(writtenDates.has(tomorrow) ? tomorrow : today);

  function pickMonth(pickedMonth: LocalDate): void {
    setMonth(pickedMonth);
    setIsPickerOpen(false);
  }

  return (
    <Card style={styles.card}>
      <PeriodStepper
        period="month"
        hasNext={month < lastMonth}
        onStep={step => setMonth(addLocalMonths(month, step))}
      >
        <Touchable
          aria-label={`${title}, choose a month`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}
        >
          <AppText variant="sectionTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </AppText>
          <Icon name="menu-down" size={20} color="textSubtle" />
        </Touchable>
      </PeriodStepper>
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
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <MonthPicker value={month} lastMonth={lastMonth} onChange={pickMonth} />
      </Sheet>
    </Card>
  );
}

const useStyles = createStyles(({ minTouchSize, spacing }) => ({
  card: { gap: spacing.xs, padding: spacing.sm, paddingBottom: spacing.md },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: minTouchSize,
    paddingLeft: spacing.md,
  },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
}));
