import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { limits } from '../../services/api/limits.generated';
import { createStyles } from '../../theme/createStyles';
import { countCodePoints } from '../../utils/text';
import { Card } from '../Card';
import { FormTextField } from '../forms/FormTextField';
import { RadioRow } from '../forms/RadioRow';
import { ListGroup } from '../lists/ListGroup';
import { CoverPicker } from './CoverPicker';
import { JOIN_MODES } from './joinModes';
import type { CommunityForm } from './useCommunityForm';

function getShortNameError(name: string): string | undefined {
  const { minLength } = limits.communityName;
  return countCodePoints(name.trim()) < minLength
    ? `A name needs at least ${minLength} characters.`
    : undefined;
}

interface CommunityFieldsProps {
  form: CommunityForm;
  /** Absent for a new community. */
  communityId?: string;
}

export function CommunityFields({ form, communityId }: CommunityFieldsProps): ReactElement {
  const styles = useStyles();
  const { control, cover } = form;
  const { field: joinModeField } = useController({ control, name: 'joinMode' });
  return (
    <>
      <Card style={styles.card}>
        <CoverPicker field={cover} communityId={communityId} />
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Your church, team or club"
          maxLength={limits.communityName.maxLength}
          validate={getShortNameError}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="What brings you together?"
          hint="Anyone can see the cover, name and description."
          maxLength={limits.communityDescription.maxLength}
          multiline
          style={styles.description}
        />
      </Card>
      <View role="radiogroup" aria-label="How people join">
        <ListGroup title="How people join">
          {Object.entries(JOIN_MODES).map(([joinMode, rowProps]) => (
            <RadioRow
              key={joinMode}
              {...rowProps}
              isSelected={joinMode === joinModeField.value}
              onPress={() => joinModeField.onChange(joinMode)}
            />
          ))}
        </ListGroup>
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  description: { minHeight: 100 },
}));
