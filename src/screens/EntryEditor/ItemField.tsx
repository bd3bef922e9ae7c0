import { memo, useState, type ReactElement } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField, type TextFieldProps } from '../../components/forms/TextField';
import { ItemNumber } from '../../components/journal/ItemNumber';
import { limits } from '../../services/api/limits.generated';

const PLACEHOLDERS = ['A small moment', 'Someone who helped', 'What made you smile'];

interface ItemFieldProps extends Pick<TextFieldProps, 'ref' | 'autoFocus' | 'error'> {
  index: number;
  text: string;
  onChange(index: number, text: string): void;
}

export const ItemField = memo(function ItemField({
  index,
  text,
  onChange,
  ...fieldProps
}: ItemFieldProps): ReactElement {
  // Without it, `autoFocus` can leave the caret before the text. It must not outlast the focus.
  const [initialSelection, setInitialSelection] = useState(
    fieldProps.autoFocus ? { start: text.length, end: text.length } : undefined,
  );
  const isLast = index === limits.entryItems.maxItems - 1;
  return (
    <TextField
      {...fieldProps}
      label={`Gratitude ${index + 1}`}
      isLabelHidden
      multiline
      scrollEnabled={false}
      leading={<ItemNumber number={index + 1} />}
      placeholder={PLACEHOLDERS[index]}
      maxLength={limits.itemText.maxLength}
      value={text}
      selection={initialSelection}
      onFocus={() => setInitialSelection(undefined)}
      onChangeText={newText => onChange(index, newText)}
      returnKeyType={isLast ? 'done' : 'next'}
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={isLast ? undefined : () => KeyboardController.setFocusTo('next')}
    />
  );
});
