import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { createStyles } from '../../theme/createStyles';

interface ConflictSummaryProps {
  icon: IconName;
  title: string;
  message: string;
}

export function ConflictSummary({ icon, title, message }: ConflictSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="tonal" style={styles.card}>
      <Icon name={icon} size={28} color="primaryText" />
      <View style={styles.texts}>
        <AppText role="heading" weight="bold">
          {title}
        </AppText>
        <AppText variant="metadata" color="textMuted">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
}));
