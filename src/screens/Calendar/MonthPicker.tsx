import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { formatLocalDate, type LocalDate } from '../../utils/dates';
import { formatCount } from '../../utils/formatCount';
import { addLocalMonths, getMonth } from './months';
import { PeriodStepper } from './PeriodStepper';

const MONTHS_PER_YEAR = 12;

interface MonthPickerProps {
  value: LocalDate;
  lastMonth: LocalDate;
  writtenDates: ReadonlySet<LocalDate>;
  onChange(month: LocalDate): void;
}

/** One year's months, each with its number of written dates. */
export function MonthPicker({
  value,
  lastMonth,
  writtenDates,
  onChange,
}: MonthPickerProps): ReactElement {
  const styles = useStyles();
  const [january, setJanuary] = useState(`${formatLocalDate(value, 'yyyy')}-01-01`);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addLocalMonths(january, index),
  );
  const entryMonths = Array.from(writtenDates, getMonth);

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
          <MonthTile
            key={month}
            month={month}
            entryCount={entryMonths.filter(entryMonth => entryMonth === month).length}
            isSelected={month === value}
            disabled={month > lastMonth}
            onPress={() => onChange(month)}
          />
        ))}
      </View>
    </>
  );
}

interface MonthTileProps {
  month: LocalDate;
  entryCount: number;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

function MonthTile({
  month,
  entryCount,
  isSelected,
  disabled,
  onPress,
}: MonthTileProps): ReactElement {
  const styles = useStyles();
  const isWritten = entryCount > 0;
  const unselectedColor = isWritten ? 'primaryText' : 'textMuted';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  const textProps = { color, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;
  return (
    <Touchable
      aria-label={`${formatLocalDate(month, 'MMMM yyyy')}, ${formatCount(entryCount, 'day')} written`}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.tile, isWritten && styles.written, isSelected && styles.selected]}>
        <AppText variant="label" {...textProps}>
          {formatLocalDate(month, 'MMM')}
        </AppText>
        {isWritten && (
          <View style={styles.count}>
            <Icon name="heart" size={12} color={color} />
            <AppText variant="caption" {...textProps}>
              {entryCount}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  // The negative margin cancels the padding of the outer targets.
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  target: { width: '25%', padding: spacing.xs },
  disabled: { opacity: 0.5 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
  written: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
