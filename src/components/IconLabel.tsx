import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  numberOfLines?: number;
}

/** A line of metadata after a small icon, such as "24 members". */
export function IconLabel({
  icon,
  label,
  color = 'textSubtle',
  numberOfLines,
}: IconLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="metadata" color={color} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  label: { flexShrink: 1 },
}));
