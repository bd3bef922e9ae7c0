import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type ReactElement, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

const Input = BottomSheetTextInput as ComponentType<InputProps>;

/**
 * The input for which a sheet moves above the keyboard. Props cross the sheet's portal one render
 * late, which would move the caret and drop keystrokes, so typed text shows until `value` equals it.
 */
export function SheetTextInput({ value, onChangeText, ...inputProps }: InputProps): ReactElement {
  const [pendingText, setPendingText] = useState<string | null>(null);
  if (pendingText === value) {
    setPendingText(null);
  }

  function handleChangeText(text: string): void {
    setPendingText(text);
    onChangeText?.(text);
  }

  return <Input {...inputProps} value={pendingText ?? value} onChangeText={handleChangeText} />;
}
