import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useThemedInputProps } from '../../hooks/useThemedInputProps';
import { limits } from '../../services/api/limits.generated';
import { createStyles } from '../../theme/createStyles';
import { getLengthError } from '../../utils/text';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { FieldMessage } from './FieldMessage';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  /** The accessible label and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Flags a query over the API's limit; the caller skips the request for it. */
export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const themedInputProps = useThemedInputProps();
  return (
    <View style={styles.field}>
      <View style={styles.box}>
        <Icon name="magnify" size={22} color="textSubtle" />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
          {...themedInputProps}
          {...inputProps}
        />
        {inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            color="textSubtle"
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </View>
      <FieldMessage error={getLengthError(inputProps.value, limits.searchQuery.maxLength)} />
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, radius, spacing }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 0,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
}));
