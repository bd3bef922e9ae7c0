import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { FormTextField } from '../../components/forms/FormTextField';
import { ProfileNameFields } from '../../components/forms/ProfileNameFields';
import { AvatarPicker } from '../../components/media/AvatarPicker';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { RequestBanner } from '../../components/states/RequestBanner';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFocusGuard } from '../../hooks/useFocusGuard';
import { usePhotoField } from '../../hooks/usePhotoField';
import { useCurrentUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { limits } from '../../services/api/limits.generated';
import { useUpdateMeMutation } from '../../services/api/usersApi';
import { createStyles } from '../../theme/createStyles';
import { normalizeHandle } from '../../utils/handles';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const styles = useStyles();
  const showToast = useToast();
  const runIfFocused = useFocusGuard();
  const user = useCurrentUser();
  const [updateMe, { error: updateError, isLoading }] = useUpdateMeMutation();
  const avatar = usePhotoField(user.avatarUrl);
  const error = avatar.uploadError ?? updateError;
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { displayName: user.displayName, handle: user.handle, bio: user.bio },
  });
  const { dirtyFields, isDirty: hasEditedText } = form.formState;
  const isDirty = hasEditedText || avatar.hasChanged;
  const { allowLeaving } = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async ({ displayName, handle, bio }) => {
    const upload = await avatar.uploadPhoto();
    if (upload.error) {
      return;
    }
    // Only edited fields are sent, so that this form cannot undo another device's change.
    const result = await updateMe({
      updateMeRequest: {
        displayName: dirtyFields.displayName ? displayName.trim() : undefined,
        handle: dirtyFields.handle ? normalizeHandle(handle) : undefined,
        bio: dirtyFields.bio ? bio.trim() : undefined,
        avatarMediaId: upload.data,
      },
    });
    if (!result.error) {
      allowLeaving();
      runIfFocused(navigation.goBack);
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
            disabled={!isDirty || avatar.isPicking}
            isPending={avatar.isUploading || isLoading}
            onPress={submitForm}
          />
        }
      />
      <RequestBanner error={error} offlineMessage="Offline. Reconnect to save your changes." />
      <FormScrollView>
        <Card style={styles.card}>
          <AvatarPicker field={avatar} user={user} />
          <FormProvider {...form}>
            <ProfileNameFields currentHandle={user.handle} />
          </FormProvider>
          <FormTextField
            control={form.control}
            name="bio"
            label="Bio"
            placeholder="A line or two about you"
            hint="Anyone can see your photo, name and bio."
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
  bio: { minHeight: 100 },
}));
