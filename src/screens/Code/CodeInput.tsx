import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useThemedInputProps } from '../../hooks/useThemedInputProps';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { CODE_LENGTH, parseCode } from './parseCode';

interface CodeInputProps {
  code: string;
  /** The next digit then starts a new code. */
  isRefused: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over six boxes, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, isRefused, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const themedInputProps = useThemedInputProps();
  const [isFocused, setIsFocused] = useState(false);
  const activeBoxCount = code.length + (isFocused ? 1 : 0);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={styles.slot}>
            <View
              style={[
                styles.box,
                index < activeBoxCount && styles.activeBox,
                isRefused && styles.invalidBox,
              ]}
            >
              <AppText variant="tabTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {code[index]}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      <TextInput
        {...themedInputProps}
        autoFocus
        caretHidden
        aria-label="6-digit code"
        autoComplete="one-time-code"
        inputMode="numeric"
        selectionColor="transparent"
        value={code}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={text => onChange(parseCode(text, code, isRefused))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  slot: { flex: 1 },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 52,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 13,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches, and so shows no Paste menu, at an opacity of 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
