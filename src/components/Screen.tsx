import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { createStyles } from '../theme/createStyles';

interface ScreenProps {
  children: ReactNode;
  /** Shrinks the screen while the keyboard is open, which keeps a list or Composer above it. */
  avoidsKeyboard?: boolean;
}

/** The root of every screen. Scroll views and bottom bars add the bottom inset themselves. */
export function Screen({ children, avoidsKeyboard = false }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const style = [styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }];

  if (!avoidsKeyboard) {
    return <View style={style}>{children}</View>;
  }
  // The negative offset lets the keyboard cover the bottom bar's inset padding.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
