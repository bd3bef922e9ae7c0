import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';

/** Breaks a one-sentence message into two lines of similar length. */
const MAX_MESSAGE_WIDTH = 264;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button that resolves the state. */
  action?: ButtonProps;
}

/** Centers itself in the free space of a screen, list or card. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size={64} />
      <AppText role="heading" variant="sectionTitle" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  title: { marginTop: spacing.xs },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
