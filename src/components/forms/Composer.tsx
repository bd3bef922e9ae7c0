import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { useThemedInputProps } from '../../hooks/useThemedInputProps';
import { createStyles } from '../../theme/createStyles';
import { MAX_FONT_SCALE, typography } from '../../theme/typography';
import { getLengthError } from '../../utils/text';
import { BottomBar } from '../BottomBar';
import { Icon } from '../Icon';
import { Spinner } from '../states/Spinner';
import { Touchable } from '../Touchable';
import { FieldMessage } from './FieldMessage';

const INPUT_VERTICAL_PADDING = 11;

interface ComposerProps {
  ref?: Ref<TextInput>;
  /** The accessible label and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  /** In code points. Longer text is flagged and cannot be sent. */
  maxLength: number;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text. The caller clears `value` once the text is stored. */
  onSend: (text: string) => void;
  /** A plain IconButton before the input. */
  leading?: ReactNode;
  error?: string;
  isPending?: boolean;
  disabled?: boolean;
}

/** The input bar of comments and chat: the last child of `<Screen avoidsKeyboard>`. */
export function Composer({
  label,
  placeholder = label,
  value,
  maxLength,
  onSend,
  leading,
  error,
  isPending = false,
  disabled = false,
  ...inputProps
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const themedInputProps = useThemedInputProps();
  const text = value.trim();
  const lengthError = getLengthError(text, maxLength);
  const canSend = text !== '' && !lengthError && !disabled;
  // iOS measures a cleared input with its previous text, so it would stay tall after sending.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const emptyHeight = typography.body.lineHeight * fontScale + 2 * INPUT_VERTICAL_PADDING;
  return (
    <BottomBar>
      <FieldMessage error={lengthError ?? error} />
      <View style={styles.box}>
        {leading}
        <TextInput
          multiline
          aria-label={label}
          placeholder={placeholder}
          value={value}
          editable={!disabled}
          style={[
            styles.input,
            !leading && styles.indentedInput,
            value === '' && { height: emptyHeight },
          ]}
          {...themedInputProps}
          {...inputProps}
        />
        <Touchable
          aria-label="Send"
          aria-busy={isPending}
          disabled={!canSend || isPending}
          onPress={() => onSend(text)}
          style={styles.sendTarget}
        >
          <View style={[styles.sendCircle, !canSend && styles.disabled]}>
            {isPending ? <Spinner color="onPrimary" /> : <Icon name="arrow-up" color="onPrimary" />}
          </View>
        </Touchable>
      </View>
    </BottomBar>
  );
}

const useStyles = createStyles(({ colors, minTouchSize, radius, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    padding: 5,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: 28,
    backgroundColor: colors.surface,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: minTouchSize,
    maxHeight: 132,
    paddingVertical: INPUT_VERTICAL_PADDING,
    paddingHorizontal: 0,
    color: colors.text,
  },
  indentedInput: { marginLeft: spacing.md },
  sendTarget: { padding: 2 },
  sendCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  disabled: { opacity: 0.4 },
}));
