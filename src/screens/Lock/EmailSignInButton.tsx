import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch } from '../../store/hooks';
import { revokeSession } from '../../store/sessionThunks';

/** The way past the lock when the phone cannot authenticate its user. */
export function EmailSignInButton(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isPending, setIsPending] = useState(false);

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign in again?',
      message:
        'Your entries and drafts will be waiting. Once you are back in, you can turn off App lock in Settings.',
      confirmLabel: 'Continue',
    });
    if (isConfirmed) {
      setIsPending(true);
      await dispatch(revokeSession());
    }
  }

  return (
    <Button
      label="Sign in with email"
      icon="email-outline"
      variant="secondary"
      isPending={isPending}
      onPress={handlePress}
    />
  );
}
