import type { ReactElement } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';

import { useContentPadding } from '../../hooks/useContentPadding';
import { createStyles } from '../../theme/createStyles';

/** Leaves room under the caret for the field's counter and error, and a button or bottom bar. */
const CARET_BOTTOM_OFFSET = 130;

/** A column of cards that scrolls the focused field above the keyboard. */
export function FormScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactElement {
  const styles = useStyles();
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { gap: spacing.md } }));
