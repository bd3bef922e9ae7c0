import type { ReactElement } from 'react';

import { ChoiceRow, type ChoiceOption } from '../../components/forms/ChoiceRow';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useCurrentUser } from '../../hooks/useSession';
import type { DefaultVisibility } from '../../services/api/generated';
import { useUpdateMeMutation } from '../../services/api/usersApi';
import { describeAudience, VISIBILITY_LABELS } from '../../utils/visibility';

const DEFAULT_VISIBILITIES: DefaultVisibility[] = ['private', 'followers', 'public'];

function describeOption(visibility: DefaultVisibility, isAccountPrivate: boolean): string {
  const condition =
    visibility === 'public' && isAccountPrivate ? ' while your account is private' : '';
  return `Visible to ${describeAudience({ visibility }, isAccountPrivate)}${condition}.`;
}

function listOptions(isAccountPrivate: boolean): ChoiceOption<DefaultVisibility>[] {
  return DEFAULT_VISIBILITIES.map(visibility => ({
    value: visibility,
    label: VISIBILITY_LABELS[visibility],
    description: describeOption(visibility, isAccountPrivate),
  }));
}

export function DefaultVisibilityRow(): ReactElement {
  const user = useCurrentUser();
  const showError = useErrorToast();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const pendingVisibility = isLoading ? originalArgs?.updateMeRequest.defaultVisibility : undefined;

  async function handleChange(defaultVisibility: DefaultVisibility): Promise<void> {
    await updateMe({ updateMeRequest: { defaultVisibility } }).unwrap().catch(showError);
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
