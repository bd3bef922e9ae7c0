import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { SignInStep } from '../../components/forms/SignInStep';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useVerifyCodeMutation } from '../../services/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { signIn } from '../../store/sessionThunks';
import { CodeInput } from './CodeInput';
import { CODE_LENGTH } from './parseCode';
import { ResendCode } from './ResendCode';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [verifyCode] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>();
  const [isPending, setIsPending] = useState(false);
  const isExpired = hasErrorCode(error, 'code_expired');
  const isRefused = isExpired || hasErrorCode(error, 'code_incorrect');

  async function submitCode(completeCode: string): Promise<void> {
    setError(undefined);
    setIsPending(true);
    try {
      const tokens = await verifyCode({ verifyRequest: { email, code: completeCode } }).unwrap();
      await dispatch(signIn(tokens));
    } catch (signInError) {
      setError(signInError);
    }
    setIsPending(false);
  }

  function handleCodeChange(newCode: string): void {
    // Each submission uses one of five attempts, so an extra digit must not resubmit the code.
    if (isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    setError(undefined);
    if (newCode.length === CODE_LENGTH) {
      void submitCode(newCode);
    }
  }

  function handleResent(): void {
    setCode('');
    setError(undefined);
  }

  const description = (
    <>
      We sent a {CODE_LENGTH}-digit code to{'\n'}
      <AppText weight="bold">{email}</AppText>
    </>
  );

  return (
    <SignInStep stepNumber={2} title="Check your email" description={description}>
      <CodeInput code={code} isRefused={isRefused} onChange={handleCodeChange} />
      {error !== undefined && <FieldMessage error={getErrorMessage(error)} />}
      <Button
        label="Continue"
        disabled={code.length < CODE_LENGTH || isRefused}
        isPending={isPending}
        onPress={() => submitCode(code)}
      />
      <ResendCode email={email} isExpired={isExpired} onResent={handleResent} onError={setError} />
    </SignInStep>
  );
}
