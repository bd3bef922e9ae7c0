import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LogoMark } from '../../components/LogoMark';
import { REMINDER_TEXT } from '../../store/reminder/listReminders';
import { createStyles } from '../../theme/createStyles';

/** Shows what the system notification will look like. */
export function ReminderPreview({ timeLabel }: { timeLabel: string }): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="tonal" aria-hidden style={styles.panel}>
      <AppText variant="display" color="primaryText" align="center" maxFontSizeMultiplier={1}>
        {timeLabel}
      </AppText>
      <Card style={styles.notification}>
        <LogoMark size={36} />
        <View style={styles.texts}>
          <AppText weight="bold">{REMINDER_TEXT.title}</AppText>
          <AppText variant="metadata" color="textMuted">
            {REMINDER_TEXT.body}
          </AppText>
        </View>
      </Card>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panel: { gap: spacing.lg, paddingTop: spacing.xxl },
  notification: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  texts: { flex: 1 },
}));
