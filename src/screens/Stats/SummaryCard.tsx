import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LogoMark } from '../../components/LogoMark';
import { createStyles } from '../../theme/createStyles';
import { formatCount } from '../../utils/formatCount';
import { describeTrend, type Trend } from './statsText';

export function SummaryCard(trend: Trend): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="tonal" style={styles.card}>
      <LogoMark size={40} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{`You wrote on ${formatCount(trend.entryCount, 'day')}`}</AppText>
        <AppText variant="metadata" color="textMuted">
          {describeTrend(trend)}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radius }) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.card },
  texts: { flex: 1 },
}));
