import type { ReactElement } from 'react';

import { ChoiceRow, type ChoiceOption } from '../../components/ChoiceRow';
import { useCurrentUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useUpdateMeMutation, type DefaultVisibility } from '../../services/api/generated';
import { describeAudience, VISIBILITY_LABELS } from '../../utils/visibility';

const DEFAULT_VISIBILITIES: DefaultVisibility[] = ['private', 'followers', 'public'];

function listOptions(isAccountPrivate: boolean): ChoiceOption<DefaultVisibility>[] {
  return DEFAULT_VISIBILITIES.map(visibility => ({
    value: visibility,
    label: VISIBILITY_LABELS[visibility],
    description: `Visible to ${describeAudience({ visibility }, isAccountPrivate)}.`,
  }));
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
