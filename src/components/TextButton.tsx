import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
  hasChevron?: boolean;
}

/** A link-style button, such as "Calendar >", with a full-size touch target. */
export function TextButton({
  label,
  color = 'primaryText',
  hasChevron,
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-right" size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ minTouchSize }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: minTouchSize,
    minHeight: minTouchSize,
  },
  label: { flexShrink: 1 },
}));
