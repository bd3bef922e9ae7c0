import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { formatDayLabel } from '../../components/journal/formatDayLabel';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { formatLocalDate, type LocalDate } from '../../utils/dates';

// Its notch is shallow, so that a two-digit number fits inside.
const HEART_PATH =
  'M20 39C14 33 1 25 1 14.5 1 8.5 5.5 4.5 11 4.5c3.8 0 7 1.7 9 4.5 2-2.8 5.2-4.5 9-4.5 5.5 0 10 4 10 10C39 25 26 33 20 39Z';

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  isWritten: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function DayCell({
  date,
  today,
  isWritten,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isDisabled = date > today && !isWritten;
  const heartTextColor = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={formatDayLabel(date, today, isWritten)}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      <View style={styles.frame}>
        <View style={[styles.shape, isSelected && !isWritten && styles.selectedRing]}>
          {isWritten && (
            <Svg
              testID="heart"
              viewBox="0 0 40 40"
              width="100%"
              height="100%"
              style={StyleSheet.absoluteFill}
            >
              <Path d={HEART_PATH} fill={isSelected ? colors.primary : colors.calendarHeart} />
            </Svg>
          )}
          <AppText
            weight={isWritten || isSelected ? 'bold' : 'medium'}
            color={isWritten ? heartTextColor : 'textMuted'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {formatLocalDate(date, 'd')}
          </AppText>
        </View>
      </View>
      {date === today && <View style={styles.todayDot} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  cell: { alignItems: 'center', gap: 1, height: 46 },
  disabled: { opacity: 0.5 },
  // Yoga applies `aspectRatio` before `maxWidth`, so they are on separate views.
  frame: { width: '90%', maxWidth: 40 },
  shape: { alignItems: 'center', justifyContent: 'center', width: '100%', aspectRatio: 1 },
  selectedRing: { borderWidth: 2, borderColor: colors.primary, borderRadius: radius.pill },
  todayDot: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
