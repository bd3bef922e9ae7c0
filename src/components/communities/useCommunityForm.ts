import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePhotoField, type PhotoField } from '../../hooks/usePhotoField';
import type { Community, UpdateCommunityRequest } from '../../services/api/generated';

type CommunityValues = Pick<Community, 'name' | 'description' | 'joinMode'>;

export type CommunitySettings = CommunityValues & Pick<UpdateCommunityRequest, 'coverMediaId'>;

// Members see the whole history, so a community is open only by its leader's choice.
const NEW_COMMUNITY_VALUES: CommunityValues = { name: '', description: '', joinMode: 'approval' };

interface CommunityFormOptions {
  /** Absent for a new community. */
  community?: Community;
  /** Rejects with the request's error, and resolves to undefined if the user cancels. */
  saveSettings(settings: CommunitySettings): Promise<Community | undefined>;
  onSaved(community: Community): void;
}

export interface CommunityForm {
  control: Control<CommunityValues>;
  cover: PhotoField;
  error: unknown;
  isDirty: boolean;
  isSubmitting: boolean;
  submitForm(): Promise<void>;
  allowLeaving(): void;
}

export function useCommunityForm({
  community,
  saveSettings,
  onSaved,
}: CommunityFormOptions): CommunityForm {
  const { name, description, joinMode } = community ?? NEW_COMMUNITY_VALUES;
  // A refetch updates the unedited fields, so that saving does not restore their cached values.
  const { control, formState, handleSubmit } = useForm({
    mode: 'onTouched',
    values: { name, description, joinMode },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const cover = usePhotoField(community?.coverUrl);
  const [error, setError] = useState<unknown>();
  const isDirty = formState.isDirty || cover.hasChanged;
  const { allowLeaving } = useDiscardGuard(isDirty);

  const submitForm = handleSubmit(async values => {
    const upload = await cover.uploadPhoto();
    setError(upload.error);
    if (upload.error) {
      return;
    }
    const savedCommunity = await saveSettings({
      name: values.name.trim(),
      description: values.description.trim(),
      joinMode: values.joinMode,
      coverMediaId: upload.data,
    }).catch(setError);
    if (savedCommunity) {
      allowLeaving();
      onSaved(savedCommunity);
    }
  });

  const { isSubmitting } = formState;
  return { control, cover, error, isDirty, isSubmitting, submitForm, allowLeaving };
}
