import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/Pill';
import { createStyles } from '../../theme/createStyles';
import { formatLocalDate, type LocalDate } from '../../utils/dates';
import { addLocalMonths } from './months';
import { PeriodStepper } from './PeriodStepper';

const MONTHS_PER_YEAR = 12;

interface MonthPickerProps {
  value: LocalDate;
  lastMonth: LocalDate;
  onChange(month: LocalDate): void;
}

export function MonthPicker({ value, lastMonth, onChange }: MonthPickerProps): ReactElement {
  const styles = useStyles();
  const [january, setJanuary] = useState(`${formatLocalDate(value, 'yyyy')}-01-01`);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addLocalMonths(january, index),
  );

  return (
    <>
      <PeriodStepper
        period="year"
        hasNext={addLocalMonths(january, MONTHS_PER_YEAR) <= lastMonth}
        onStep={step => setJanuary(addLocalMonths(january, step * MONTHS_PER_YEAR))}
      >
        <AppText role="heading" variant="sectionTitle">
          {formatLocalDate(january, 'yyyy')}
        </AppText>
      </PeriodStepper>
      <View style={styles.grid}>
        {months.map(month => (
          <PillButton
            key={month}
            label={formatLocalDate(month, 'MMM')}
            aria-label={formatLocalDate(month, 'MMMM yyyy')}
            tone={month === value ? 'primary' : 'neutral'}
            disabled={month > lastMonth}
            onPress={() => onChange(month)}
            style={styles.month}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  month: { width: '25%', paddingHorizontal: 2 },
}));
