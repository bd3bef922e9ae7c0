import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { SignInStep } from '../../components/forms/SignInStep';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useRequestCodeMutation } from '../../services/api/generated';

/** Catches typing mistakes early; the server does the full check. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function getEmailError(text: string): string | undefined {
  return EMAIL_PATTERN.test(text.trim())
    ? undefined
    : getErrorMessage({ code: 'invalid_input', status: 400, field: 'email' });
}

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactElement {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });
  const [requestCode, { isLoading }] = useRequestCodeMutation();

  const submitForm = handleSubmit(async values => {
    const email = values.email.trim();
    const { error } = await requestCode({ codeRequest: { email } });
    if (error) {
      setError('email', { message: getErrorMessage(error) });
    } else {
      navigation.navigate('Code', { email });
    }
  });

  return (
    <SignInStep
      stepNumber={1}
      title="What's your email?"
      description="New or returning, we'll send you a code to sign in."
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        validate={getEmailError}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={isLoading ? undefined : () => submitForm()}
      />
      <Button label="Send code" isPending={isLoading} onPress={submitForm} />
    </SignInStep>
  );
}
