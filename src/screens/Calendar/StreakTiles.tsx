import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { formatCount } from '../../utils/formatCount';
import type { Streaks } from '../../utils/streaks';

export function StreakTiles({ streaks }: { streaks: Streaks }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <StreakTile icon="fire" label="Current streak" dayCount={streaks.current} />
      <StreakTile icon="trophy-outline" label="Longest streak" dayCount={streaks.longest} />
    </View>
  );
}

interface StreakTileProps {
  icon: IconName;
  label: string;
  dayCount: number;
}

function StreakTile({ icon, label, dayCount }: StreakTileProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${formatCount(dayCount, 'day')}`}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
      {!isNarrow && <IconCircle icon={icon} size={40} />}
      <View style={styles.texts}>
        <AppText
          variant="headline"
          color="primaryText"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {dayCount.toLocaleString('en-US')}
        </AppText>
        <AppText
          variant="metadata"
          color="textMuted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  narrowTile: { paddingLeft: spacing.lg },
  texts: { flex: 1 },
}));
