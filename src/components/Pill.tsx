import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type PillTone = 'tonal' | 'neutral' | 'primary' | 'warning';

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: PillTone;
  /** `regular` is 36 high; `small`, for role tags, is 24. */
  size?: 'regular' | 'small';
}

const CONTENT_COLORS: Record<PillTone, ColorName> = {
  tonal: 'primaryText',
  neutral: 'textMuted',
  primary: 'onPrimary',
  warning: 'onWarningContainer',
};

export function Pill({ label, icon, tone = 'tonal', size = 'regular' }: PillProps): ReactElement {
  const styles = useStyles();
  const isSmall = size === 'small';
  return (
    <View style={[styles.pill, styles[size], styles[tone]]}>
      {icon && <Icon name={icon} size={isSmall ? 14 : 18} color={CONTENT_COLORS[tone]} />}
      <AppText
        variant={isSmall ? 'caption' : 'label'}
        weight="bold"
        color={CONTENT_COLORS[tone]}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

type PillButtonProps = Omit<PillProps, 'size'> & Omit<TouchableProps, 'children'>;

/** A pill centered in a full-size touch target. */
export function PillButton({
  label,
  icon,
  tone,
  style,
  ...touchableProps
}: PillButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.target, touchableProps.disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Pill label={label} icon={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, minTouchSize, radius, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  regular: { minHeight: 36, gap: 6, paddingHorizontal: 14 },
  small: { minHeight: 24, gap: spacing.xs, paddingHorizontal: 10 },
  tonal: { backgroundColor: colors.primaryContainer },
  neutral: { backgroundColor: colors.surfaceVariant },
  primary: { backgroundColor: colors.primary },
  warning: { backgroundColor: colors.warningContainer },
  label: { flexShrink: 1 },
  target: { justifyContent: 'center', minWidth: minTouchSize, minHeight: minTouchSize },
  disabled: { opacity: 0.5 },
}));
