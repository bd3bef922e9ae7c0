import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LogoMark } from '../../components/LogoMark';
import type { Stats } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';
import { formatCount } from '../../utils/formatCount';
import type { StatsRange } from './statsPeriod';
import { describeTrend } from './statsText';

export function SummaryCard({ stats, range }: { stats: Stats; range: StatsRange }): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="tonal" style={styles.card}>
      <LogoMark size={40} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{`You wrote on ${formatCount(stats.entryCount, 'day')}`}</AppText>
        <AppText variant="metadata" color="textMuted">
          {describeTrend(stats, range)}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radius }) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.card },
  texts: { flex: 1 },
}));
