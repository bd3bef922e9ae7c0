import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';
import { BottomBar } from '../BottomBar';

/**
 * A BottomBar that follows a FormScrollView and stays above the keyboard. The Screen's
 * `avoidsKeyboard` would add the keyboard's height to the scroll range a second time.
 */
export function FormBottomBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardStickyView offset={{ opened: useBottomInset() }}>
      <BottomBar>{children}</BottomBar>
    </KeyboardStickyView>
  );
}
