import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has; `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row for a ListGroup, Card or Sheet, which supply its horizontal padding. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isValueStacked = useHasLargeText();
  const content = (
    <>
      {leading ??
        (icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'primaryText'} />)}
      <View style={styles.titles}>
        <AppText color={isDestructive ? 'error' : 'text'}>{title}</AppText>
        {!!value && isValueStacked && <AppText color="textSubtle">{value}</AppText>}
        {!!subtitle && (
          <AppText variant="metadata" color="textSubtle">
            {subtitle}
          </AppText>
        )}
      </View>
      {!!value && !isValueStacked && (
        <AppText
          color="textSubtle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );

  if (!touchableProps.onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={value ? `${title}, ${value}` : title}
      accessibilityHint={subtitle}
      style={[styles.row, touchableProps.disabled && styles.disabled]}
      {...touchableProps}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-right" size={20} color="textSubtle" />}
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 52, paddingVertical: 10 },
  titles: { flex: 1 },
  value: { maxWidth: '45%' },
  disabled: { opacity: 0.5 },
}));
