import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { CountBadge, formatUnreadLabel } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** `outlined` is the round header button; `plain` has no background. */
  variant?: 'outlined' | 'tonal' | 'primary' | 'plain';
  color?: ColorName;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color,
  badgeCount = 0,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={formatUnreadLabel(label, badgeCount)}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        touchableProps.disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, minTouchSize, radius }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: minTouchSize,
    height: minTouchSize,
    borderRadius: radius.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  tonal: { backgroundColor: colors.primaryContainer },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
