import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';

interface SectionLabelProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({ title, style }: SectionLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText role="heading" variant="label" color="textMuted" style={[styles.label, style]}>
      {title}
    </AppText>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  label: { paddingTop: 2, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
}));
