import type { ReactElement } from 'react';

import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';

/** An explanation below a group of rows. */
export function ListNote({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="metadata" color="textSubtle" style={styles.note}>
      {text}
    </AppText>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  note: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
}));
