import type { ReactElement } from 'react';

import { SwitchRow } from '../../components/forms/SwitchRow';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCurrentUser } from '../../hooks/useSession';
import { useUpdateMeMutation } from '../../services/api/usersApi';

const GO_PUBLIC_DIALOG = {
  title: 'Make your account public?',
  message:
    'Anyone will be able to see your public entries and follow you without asking. Waiting requests will be approved. Private entries stay private.',
  confirmLabel: 'Go public',
};

export function PrivateAccountRow(): ReactElement {
  const user = useCurrentUser();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const [updateMe, { isLoading }] = useUpdateMeMutation();

  async function handleChange(isPrivate: boolean): Promise<void> {
    if (isPrivate || (await confirm(GO_PUBLIC_DIALOG))) {
      await updateMe({ updateMeRequest: { isPrivate } }).unwrap().catch(showError);
    }
  }

  // Not optimistic: the switch must never show a privacy that the server does not enforce.
  return (
    <SwitchRow
      icon="lock-outline"
      title="Private account"
      subtitle={user.isPrivate ? 'You approve each follower.' : 'Anyone can follow you.'}
      value={user.isPrivate}
      disabled={isOffline || isLoading}
      onChange={handleChange}
    />
  );
}
