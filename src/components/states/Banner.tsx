import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { TextButton } from '../TextButton';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: 'warning' | 'info';
  /** `edge` spans the screen under the header; `inset` is rounded, for use among cards. */
  variant?: 'edge' | 'inset';
  action?: { label: string; onPress: () => void };
}

export function Banner({
  icon,
  message,
  tone = 'warning',
  variant = 'edge',
  action,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const color = tone === 'warning' ? 'onWarningContainer' : 'primaryText';
  const isStacked = useHasLargeText();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, styles[tone], styles[variant], isStacked && styles.wrapped]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="metadata" weight="bold" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={color} style={isStacked && styles.stackedAction} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  warning: { backgroundColor: colors.warningContainer },
  info: { backgroundColor: colors.primaryContainer },
  edge: { marginBottom: spacing.sm },
  inset: { borderRadius: radius.input },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  stackedAction: { width: '100%', justifyContent: 'flex-end' },
  message: { flex: 1, paddingVertical: 10 },
}));
