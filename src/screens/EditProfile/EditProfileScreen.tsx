import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScrollView } from '../../components/FormScrollView';
import { FormTextField } from '../../components/FormTextField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ProfileNameFields } from '../../components/ProfileNameFields';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCurrentUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useUpdateMeMutation } from '../../services/api/generated';
import { limits } from '../../services/api/limits.generated';
import { createStyles } from '../../theme/createStyles';
import { normalizeHandle } from '../../utils/handles';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const styles = useStyles();
  const showToast = useToast();
  const user = useCurrentUser();
  const [updateMe, { error, isLoading }] = useUpdateMeMutation();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { displayName: user.displayName, handle: user.handle, bio: user.bio },
  });
  const { isDirty } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async ({ displayName, handle, bio }) => {
    const result = await updateMe({
      updateMeRequest: {
        displayName: displayName.trim(),
        handle: normalizeHandle(handle),
        bio: bio.trim(),
      },
    });
    if (!result.error) {
      allowLeaving();
      navigation.goBack();
      showToast('Profile saved');
    }
  });

  return (
    <Screen>
      <StackHeader
        title="Edit profile"
        backVariant="close"
        actions={
          <Button
            label="Save"
            size="small"
            disabled={!isDirty}
            isPending={isLoading}
            onPress={submitForm}
          />
        }
      />
      {error ? (
        <Banner icon="alert-circle-outline" message={getErrorMessage(error)} />
      ) : (
        <OfflineBanner message="Offline. Reconnect to save your changes." />
      )}
      <FormScrollView>
        <Card style={styles.card}>
          <View style={styles.avatar}>
            <Avatar user={user} size={88} />
          </View>
          <FormProvider {...form}>
            <ProfileNameFields currentHandle={user.handle} />
          </FormProvider>
          <FormTextField
            control={form.control}
            name="bio"
            label="Bio"
            placeholder="A line or two about you"
            maxLength={limits.bio.maxLength}
            multiline
            style={styles.bio}
          />
        </Card>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  avatar: { alignItems: 'center', paddingTop: spacing.sm },
  bio: { minHeight: 100 },
}));
