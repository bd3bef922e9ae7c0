import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useStreaks } from '../../hooks/useStreaks';
import { createStyles } from '../../theme/createStyles';
import type { LocalDate } from '../../utils/dates';

const MILESTONES: Partial<Record<number, { title: string; message: string }>> = {
  7: { title: 'A whole week', message: 'You noticed the good on seven days in a row.' },
  30: { title: 'A month of good things', message: 'Thirty days in a row. This is a habit now.' },
  100: { title: 'One hundred days', message: 'You found something good in every one.' },
  365: { title: 'A year of gratitude', message: 'Every day, through every season.' },
};

/** Shown for the rest of the day on which the streak reaches a milestone. */
export function MilestoneCard({ today }: { today: LocalDate }): ReactElement | null {
  const styles = useStyles();
  const { current, writtenDates } = useStreaks();
  const milestone = MILESTONES[current];
  if (!milestone || !writtenDates.has(today)) {
    return null;
  }
  return (
    <Animated.View entering={FadeIn.duration(800)}>
      <Card variant="tonal" style={styles.card}>
        <View aria-hidden style={styles.badge}>
          <AppText variant="tabTitle" color="onPrimary" maxFontSizeMultiplier={1}>
            {current}
          </AppText>
          <View style={styles.sparkles}>
            <Icon name="creation" size={20} color="primaryText" />
          </View>
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="sectionTitle">
            {milestone.title}
          </AppText>
          <AppText color="textMuted">{milestone.message}</AppText>
        </View>
      </Card>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderWidth: 6,
    borderColor: colors.calendarHeart,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  sparkles: { position: 'absolute', top: -14, right: -16 },
  texts: { flex: 1, gap: 2 },
}));
