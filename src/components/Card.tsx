import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface CardProps extends ViewProps {
  /** `tonal` is the lavender panel. */
  variant?: 'surface' | 'tonal';
}

/** Pads its children by 16 and spaces them by 12. */
export function Card({ variant = 'surface', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

interface CardHeaderProps {
  title: string;
  icon?: IconName;
  /** Replaces the icon circle. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function CardHeader({ title, icon, leading, trailing }: CardHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {leading ?? (icon && <IconCircle icon={icon} />)}
      <AppText
        role="heading"
        variant="sectionTitle"
        maxFontSizeMultiplier={trailing ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadow, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.lg },
  surface: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  tonal: { borderRadius: radius.panel, backgroundColor: colors.primaryContainer },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
