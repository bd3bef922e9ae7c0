import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage } from '../../components/forms/FieldMessage';
import { ListRow } from '../../components/lists/ListRow';
import { TextButton } from '../../components/TextButton';
import type { CreateProfileRequest } from '../../services/api/generated';
import { createStyles } from '../../theme/createStyles';

export function TermsAcceptance({
  control,
}: {
  control: Control<CreateProfileRequest>;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { field, fieldState } = useController({
    control,
    name: 'termsAccepted',
    rules: { required: 'Accept the terms to continue.' },
  });
  return (
    <View style={styles.section}>
      <ListRow
        role="checkbox"
        aria-checked={field.value}
        icon={field.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        title="I accept the terms of use"
        trailing={null}
        onPress={() => field.onChange(!field.value)}
      />
      <View style={styles.details}>
        <FieldMessage error={fieldState.error?.message} />
        <View style={styles.links}>
          <TextButton
            role="link"
            label="Terms of use"
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <TextButton
            role="link"
            label="Privacy policy"
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  section: {
    marginVertical: -spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  details: { paddingLeft: spacing.xxxl },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
}));
