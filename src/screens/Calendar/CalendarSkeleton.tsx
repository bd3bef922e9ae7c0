import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { DAYS_PER_WEEK } from '../../utils/dates';

const WEEK_COUNT = 5;

/** The shape of the streak tiles and the month card. */
export function CalendarSkeleton(): ReactElement {
  const styles = useStyles();
  const { radius } = useTheme();
  return (
    <Skeleton>
      <View style={styles.tiles}>
        {[0, 1].map(index => (
          <Card key={index} style={styles.tile}>
            <SkeletonBlock width={40} height={40} borderRadius={radius.pill} />
            <SkeletonBlock width="45%" height={20} />
          </Card>
        ))}
      </View>
      <Card style={styles.month}>
        <SkeletonBlock width="45%" height={22} />
        {Array.from({ length: WEEK_COUNT }, (_week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => (
              <SkeletonBlock key={dayIndex} width={28} height={28} borderRadius={radius.pill} />
            ))}
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 18 },
  month: {
    alignItems: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.sm,
  },
  week: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-around' },
}));
