import type { ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { ProfileNameFields } from '../../components/forms/ProfileNameFields';
import { SignInStep } from '../../components/forms/SignInStep';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { AvatarPicker } from '../../components/media/AvatarPicker';
import { useConfirm } from '../../hooks/useConfirm';
import { usePhotoField } from '../../hooks/usePhotoField';
import { hasErrorCode } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useCreateProfileMutation, type CreateProfileRequest } from '../../services/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { normalizeHandle } from '../../utils/handles';
import { TermsAcceptance } from './TermsAcceptance';
import { useAccountLoadError } from './useAccountLoadError';

export function ProfileSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [createProfile, { error: creationError, isLoading, isSuccess }] =
    useCreateProfileMutation();
  const account = useAccountLoadError();
  const avatar = usePhotoField();
  const error = avatar.uploadError ?? creationError;
  const form = useForm<CreateProfileRequest>({
    mode: 'onTouched',
    defaultValues: { displayName: '', handle: '', isPrivate: false, termsAccepted: false },
  });

  // The response signs the user in, which replaces this screen with the tabs.
  const submitForm = form.handleSubmit(async ({ displayName, handle, ...values }) => {
    const upload = await avatar.uploadPhoto();
    if (upload.error) {
      return;
    }
    const result = await createProfile({
      createProfileRequest: {
        ...values,
        displayName: displayName.trim(),
        handle: normalizeHandle(handle),
        avatarMediaId: upload.data ?? undefined,
      },
    });
    if (result.error && hasErrorCode(result.error, 'handle_taken')) {
      form.setError('handle', { message: getErrorMessage(result.error) }, { shouldFocus: true });
    }
  });

  async function handleBack(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Leave setup?',
      message: "You'll need a new code to sign in again.",
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  }

  if (account.error) {
    return (
      <SignInStep
        stepNumber={3}
        title="Almost there"
        description="Your code worked, but we couldn't load your account."
        onBack={handleBack}
      >
        <FieldMessage error={getErrorMessage(account.error)} />
        <Button
          label="Retry"
          icon="refresh"
          isPending={account.isFetching}
          onPress={account.refetch}
        />
      </SignInStep>
    );
  }

  return (
    <SignInStep
      stepNumber={3}
      title="Make it yours"
      description="You can change all of this later."
      onBack={handleBack}
    >
      <AvatarPicker field={avatar} layout="row" />
      <FormProvider {...form}>
        <ProfileNameFields />
      </FormProvider>
      <Controller
        control={form.control}
        name="isPrivate"
        render={({ field }) => (
          <SwitchRow
            icon="lock-outline"
            title="Private account"
            subtitle="You approve each follower."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <TermsAcceptance control={form.control} />
      {error && !hasErrorCode(error, 'handle_taken') && (
        <FieldMessage error={getErrorMessage(error)} />
      )}
      <Button
        label="Start my journal"
        disabled={avatar.isPicking}
        isPending={avatar.isUploading || isLoading || isSuccess}
        onPress={submitForm}
      />
    </SignInStep>
  );
}
