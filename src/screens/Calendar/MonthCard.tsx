import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/overlays/Sheet';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { addLocalDays, formatLocalDate, type LocalDate } from '../../utils/dates';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { MonthPicker } from './MonthPicker';
import { addLocalMonths, getMonth } from './months';
import { PeriodStepper } from './PeriodStepper';

/** A drag that first travels this far vertically scrolls the screen instead. */
const SWIPE_DISTANCE = 24;

export function MonthCard(gridProps: Omit<MonthGridProps, 'month'>): ReactElement {
  const { today, writtenDates, selectedDate, onSelect } = gridProps;
  const styles = useStyles();
  const [month, setMonth] = useState(getMonth(selectedDate));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = formatLocalDate(month, 'MMMM yyyy');
  // After westward travel, the newest entry can be dated tomorrow.
  const tomorrow = addLocalDays(today, 1);
  const lastMonth = getMonth(writtenDates.has(tomorrow) ? tomorrow : today);

  function stepMonth(step: -1 | 1): void {
    const newMonth = addLocalMonths(month, step);
    if (newMonth <= lastMonth) {
      setMonth(newMonth);
    }
  }

  function pickMonth(pickedMonth: LocalDate): void {
    setMonth(pickedMonth);
    setIsPickerOpen(false);
  }

  function showToday(): void {
    setMonth(getMonth(today));
    onSelect(today);
  }

  const swipe = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) {
        stepMonth(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <Card style={styles.card}>
      <PeriodStepper period="month" hasNext={month < lastMonth} onStep={stepMonth}>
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
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <MonthGrid month={month} {...gridProps} />
        </View>
      </GestureDetector>
      {month !== getMonth(today) && (
        <TextButton label="Back to today" style={styles.todayButton} onPress={showToday} />
      )}
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <MonthPicker
          value={month}
          lastMonth={lastMonth}
          writtenDates={writtenDates}
          onChange={pickMonth}
        />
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
  todayButton: { alignSelf: 'center', marginTop: -spacing.xs, marginBottom: -spacing.sm },
}));
