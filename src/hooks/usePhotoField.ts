import { useEffect, useState } from 'react';

import type { LocalMedia } from '../platform/mediaPicker';
import type { ApiError, ApiResult } from '../services/api/apiError';
import { useAppDispatch } from '../store/hooks';
import { deleteLocalMedia } from '../store/uploads/localFiles';
import { uploadMedia } from '../store/uploads/uploadMedia';
import { useMediaPicker, type MediaPickerControl } from './useMediaPicker';

export interface PhotoField extends MediaPickerControl {
  /** The picked photo. At most one of `localPhoto` and `url` is present. */
  localPhoto?: LocalMedia;
  /** The saved photo, until it is replaced or removed. */
  url?: string;
  hasChanged: boolean;
  isUploading: boolean;
  uploadError?: ApiError;
  /** Absent while there is no photo. */
  removePhoto?: () => void;
  /** Resolves to the value for the request: a media id, null if removed, undefined if unchanged. */
  uploadPhoto(): Promise<ApiResult<string | null | undefined>>;
}

/** The state of a form's one photo, such as an avatar or a cover. It uploads on submit. */
export function usePhotoField(savedUrl?: string): PhotoField {
  const dispatch = useAppDispatch();
  const [localPhoto, setLocalPhoto] = useState<LocalMedia>();
  const [isSavedPhotoRemoved, setIsSavedPhotoRemoved] = useState(false);
  const [isUploading, setIsUploading] = useState(false);
  const [uploadError, setUploadError] = useState<ApiError>();
  const picker = useMediaPicker(([photo]) => replacePhoto(photo));
  const hasChanged = localPhoto !== undefined || isSavedPhotoRemoved;
  const url = hasChanged ? undefined : savedUrl;

  useEffect(
    () => () => {
      if (localPhoto) {
        void dispatch(deleteLocalMedia(localPhoto));
      }
    },
    [dispatch, localPhoto],
  );

  function replacePhoto(photo: LocalMedia | undefined): void {
    setLocalPhoto(photo);
    setIsSavedPhotoRemoved(savedUrl !== undefined);
    setUploadError(undefined);
  }

  async function uploadPhoto(): ReturnType<PhotoField['uploadPhoto']> {
    if (!localPhoto) {
      return { data: isSavedPhotoRemoved ? null : undefined };
    }
    setIsUploading(true);
    const result = await dispatch(uploadMedia(localPhoto));
    setIsUploading(false);
    setUploadError(result.error);
    return result;
  }

  const removePhoto = localPhoto || url ? () => replacePhoto(undefined) : undefined;
  return {
    ...picker,
    localPhoto,
    url,
    hasChanged,
    isUploading,
    uploadError,
    removePhoto,
    uploadPhoto,
  };
}
