import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { getLengthError } from '../../utils/text';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The error for blank text. Without it the field is optional. */
  requiredMessage?: string;
  /** Returns an error, or undefined for valid text. */
  validate?: (text: string) => string | undefined;
}

/** A TextField bound to react-hook-form. Text over `maxLength` blocks submission. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  validate,
  error,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  function validateText(text: string): string | undefined {
    if (text.trim() === '' && requiredMessage) {
      return requiredMessage;
    }
    return getLengthError(text, fieldProps.maxLength ?? Infinity) ?? validate?.(text);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message ?? error}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
