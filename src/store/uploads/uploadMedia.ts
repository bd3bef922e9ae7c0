import type { LocalMedia } from '../../platform/mediaPicker';
import type { ApiResult } from '../../services/api/apiError';
import { uploadFile } from '../../services/sync/uploadFile';
import { createUuid } from '../../utils/createUuid';
import type { AppThunk } from '../types';
import { uploadProgressed, uploadStopped, uploadUpdated, type Upload } from './uploadsSlice';

type UploadThunk = AppThunk<Promise<ApiResult<string>>>;

function resumeUpload(media: LocalMedia, posterMediaId?: string): UploadThunk {
  return async (dispatch, getState, extra) => {
    const { fileName } = media;
    const upload: Upload = getState().uploads[fileName] ?? {
      fileName,
      clientId: createUuid(extra.services.random),
      receivedBytes: 0,
    };
    if (upload.mediaId !== undefined) {
      return { data: upload.mediaId };
    }

    dispatch(uploadUpdated(upload));
    dispatch(uploadProgressed({ fileName, fraction: upload.receivedBytes / media.byteCount }));
    const { data, error } = await uploadFile(extra, {
      ...upload,
      media,
      posterMediaId,
      onChunkReceived: receivedBytes => dispatch(uploadUpdated({ ...upload, receivedBytes })),
      onProgress: fraction => dispatch(uploadProgressed({ fileName, fraction })),
    });
    if (error) {
      dispatch(uploadStopped(fileName));
      return { error };
    }
    dispatch(uploadUpdated({ ...upload, receivedBytes: media.byteCount, mediaId: data.id }));
    dispatch(uploadProgressed({ fileName, fraction: 1 }));
    return { data: data.id };
  };
}

/**
 * Uploads a photo, or a video after its poster, and resolves to the media id. Another call for the
 * same file resumes, also after a restart, or returns the id of the finished upload.
 */
export function uploadMedia(media: LocalMedia): UploadThunk {
  return async dispatch => {
    if (media.kind === 'photo') {
      return dispatch(resumeUpload(media));
    }
    const poster = await dispatch(resumeUpload(media.poster));
    return poster.error ? poster : dispatch(resumeUpload(media, poster.data));
  };
}
