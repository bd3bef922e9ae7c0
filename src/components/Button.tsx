import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './states/Spinner';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'tonal' | 'secondary' | 'destructive';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner in place of the icon and ignores presses. */
  isPending?: boolean;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  tonal: 'primaryText',
  secondary: 'text',
  destructive: 'onPrimary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isPending = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const isSmall = size === 'small';
  const isFilled = variant === 'primary' || variant === 'destructive';
  const color = disabled && isFilled ? 'textMuted' : CONTENT_COLORS[variant];
  const disabledStyle = isFilled ? styles.tonal : styles.dimmed;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], disabled && disabledStyle, style]}
      {...touchableProps}
    >
      {isPending ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isSmall ? 'body' : 'button'}
        weight="bold"
        color={color}
        align="center"
        maxFontSizeMultiplier={isSmall ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark, minTouchSize, radius, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  regular: { minHeight: 52, gap: spacing.sm },
  small: { minHeight: minTouchSize, gap: 6 },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  secondary: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
  },
  destructive: { backgroundColor: colors.error },
  dimmed: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
