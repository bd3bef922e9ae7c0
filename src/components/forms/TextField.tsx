import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { useThemedInputProps } from '../../hooks/useThemedInputProps';
import { createStyles } from '../../theme/createStyles';
import { countCodePoints, getLengthError } from '../../utils/text';
import { AppText } from '../AppText';
import { FieldMessage } from './FieldMessage';
import { SheetTextInput, type InputProps } from './SheetTextInput';

export interface TextFieldProps extends InputProps {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** In code points. Longer text is flagged, never truncated. */
  maxLength?: number;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** `style` applies to the input itself, for example to set its font or minimum height. */
export function TextField({
  label,
  isLabelHidden = false,
  maxLength,
  error,
  hint,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const themedInputProps = useThemedInputProps();
  const [isFocused, setIsFocused] = useState(false);
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = isInsideSheet ? SheetTextInput : TextInput;

  const lengthError = getLengthError(inputProps.value, maxLength ?? Infinity);
  const displayedError = lengthError ?? error;
  const hasCounter = maxLength !== undefined && (isFocused || lengthError !== undefined);
  const counter = hasCounter && (
    <AppText
      variant="metadata"
      color={lengthError ? 'error' : 'textSubtle'}
      style={inputProps.multiline && styles.multilineCounter}
    >
      {countCodePoints(inputProps.value)} / {maxLength}
    </AppText>
  );

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[styles.box, isFocused && styles.focusedBox, !!displayedError && styles.invalidBox]}
      >
        <View style={styles.row}>
          {leading && <View style={styles.leading}>{leading}</View>}
          <Input
            aria-label={label}
            {...themedInputProps}
            {...inputProps}
            style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
          {!inputProps.multiline && counter}
          {trailing}
        </View>
        {inputProps.multiline && counter}
      </View>
      <FieldMessage error={displayedError} hint={hint} />
    </View>
  );
}

const INPUT_HEIGHT = 48;

const useStyles = createStyles(({ colors, fonts, radius }) => ({
  field: { gap: 6 },
  // Border and padding add up to 2 in both states, so focus moves nothing.
  box: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  focusedBox: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 13 },
  leading: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: INPUT_HEIGHT },
  // No `lineHeight` here: it misaligns single-line inputs on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    paddingVertical: 0,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 17,
  },
  multilineInput: { paddingVertical: 11, lineHeight: 26, textAlignVertical: 'top' },
  multilineCounter: { alignSelf: 'flex-end', marginTop: -10, marginRight: 13, marginBottom: 10 },
}));
