import type { ReactElement } from 'react';

import { ChoiceRow, type ChoiceOption } from '../../components/ChoiceRow';
import { useCurrentUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useUpdateMeMutation, type DefaultVisibility } from '../../services/api/generated';

function listOptions(isAccountPrivate: boolean): ChoiceOption<DefaultVisibility>[] {
  return [
    { value: 'private', label: 'Private', description: 'Only you can see new entries.' },
    { value: 'followers', label: 'Followers', description: 'Your followers can see new entries.' },
    {
      value: 'public',
      label: 'Public',
      description: isAccountPrivate
        ? 'Only your followers, while your account is private.'
        : 'Anyone on Threefold can see new entries.',
    },
  ];
}

export function DefaultVisibilityRow(): ReactElement {
  const user = useCurrentUser();
  const showToast = useToast();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const pendingVisibility = isLoading ? originalArgs?.updateMeRequest.defaultVisibility : undefined;

  async function handleChange(defaultVisibility: DefaultVisibility): Promise<void> {
    const { error } = await updateMe({ updateMeRequest: { defaultVisibility } });
    if (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <ChoiceRow
      icon="eye-outline"
      title="New entries are"
      options={listOptions(user.isPrivate)}
      value={pendingVisibility ?? user.defaultVisibility}
      onChange={handleChange}
    />
  );
}
