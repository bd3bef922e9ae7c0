import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { formatDayLabel } from '../../components/journal/formatDayLabel';
import { Touchable } from '../../components/Touchable';
import { useFirstDayOfWeek } from '../../hooks/useFirstDayOfWeek';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { formatLocalDate, listWeekDates, type LocalDate } from '../../utils/dates';

interface WeekStripProps {
  today: LocalDate;
  writtenDates: ReadonlySet<LocalDate>;
}

export function WeekStrip({ today, writtenDates }: WeekStripProps): ReactElement {
  const styles = useStyles();
  const firstDayOfWeek = useFirstDayOfWeek();
  return (
    <View style={styles.strip}>
      {listWeekDates(today, firstDayOfWeek).map(date => (
        <WeekDay key={date} date={date} today={today} isWritten={writtenDates.has(date)} />
      ))}
    </View>
  );
}

interface WeekDayProps {
  date: LocalDate;
  today: LocalDate;
  isWritten: boolean;
}

function WeekDay({ date, today, isWritten }: WeekDayProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const size = useIsNarrowScreen() ? 28 : 34;
  const circle = { width: size, height: size, borderRadius: size / 2 };
  const isToday = date === today;
  const isFuture = date > today;
  const heartStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isWritten ? 1 : 0),
    transform: [{ scale: withSpring(isWritten ? 1 : 0.4) }],
  }));

  return (
    <Touchable
      aria-label={formatDayLabel(date, today, isWritten)}
      disabled={isFuture && !isWritten}
      onPress={() => navigation.navigate('Calendar', { date })}
      style={styles.day}
    >
      <View style={[circle, styles.empty, isToday && styles.today, isFuture && styles.future]} />
      <Animated.View style={[circle, styles.heart, heartStyle]}>
        <Icon name="heart" size={Math.round(size * 0.53)} color="onPrimary" />
      </Animated.View>
      <AppText
        variant="metadata"
        weight={isToday ? 'bold' : 'medium'}
        color={isToday ? 'primaryText' : 'textMuted'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatLocalDate(date, 'EEEEE')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  empty: { backgroundColor: colors.surfaceVariant },
  today: { borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.surface },
  future: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  heart: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
