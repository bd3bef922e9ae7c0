import type { LocalMedia } from '../../platform/mediaPicker';
import type { Services } from '../../platform/services';
import type { ApiClient } from '../api/apiClient';
import { NETWORK_ERROR, type ApiError, type ApiResult } from '../api/apiError';
import type { Media } from '../api/generated';
import { parseResponse } from '../api/httpResponse';

/** Half the server's limit per request, so that a cut connection wastes little. */
export const CHUNK_BYTE_COUNT = 1024 * 1024;

const UNREADABLE_FILE_ERROR: ApiError = { code: 'media_corrupt', status: 422 };

interface Dependencies {
  apiClient: ApiClient;
  services: Pick<Services, 'config' | 'files'>;
}

export interface FileUpload {
  media: LocalMedia;
  /** Identifies the upload on the server. A retry must use the same one. */
  clientId: string;
  /** The offset from which to resume. */
  receivedBytes: number;
  posterMediaId?: string;
  onChunkReceived(receivedBytes: number): void;
  /** Receives the fraction of the file that has been sent, from 0 to 1. */
  onProgress(fraction: number): void;
}

function sendChunk(
  { apiClient, services: { config, files } }: Dependencies,
  { media, clientId, posterMediaId, onProgress }: FileUpload,
  byteOffset: number,
): Promise<ApiResult<Media>> {
  const byteCount = Math.min(CHUNK_BYTE_COUNT, media.byteCount - byteOffset);
  return apiClient.sendAuthorized<Media>(async headers => {
    try {
      const response = await files.uploadChunk({
        url: `${config.apiUrl}/media`,
        headers,
        fields: {
          clientId,
          kind: media.kind,
          totalBytes: String(media.byteCount),
          byteOffset: String(byteOffset),
          ...(posterMediaId !== undefined && { posterMediaId }),
        },
        fileName: media.fileName,
        byteOffset,
        byteCount,
        onProgress: fraction => onProgress((byteOffset + fraction * byteCount) / media.byteCount),
      });
      return parseResponse(response);
    } catch {
      const isFileStored = (await files.listFileNames()).includes(media.fileName);
      return { error: isFileStored ? NETWORK_ERROR : UNREADABLE_FILE_ERROR };
    }
  });
}

/** Sends the rest of a file in chunks, always continuing from the offset that the server reports. */
export async function uploadFile(
  dependencies: Dependencies,
  upload: FileUpload,
): Promise<ApiResult<Media>> {
  let byteOffset = upload.receivedBytes;
  while (byteOffset < upload.media.byteCount) {
    const result = await sendChunk(dependencies, upload, byteOffset);
    if (result.data?.status === 'ready') {
      return result;
    }
    // Of the errors, only `offset_mismatch` has `receivedBytes`.
    const { receivedBytes } = result.error ?? result.data;
    if (receivedBytes === undefined || receivedBytes === byteOffset) {
      return { error: result.error ?? UNREADABLE_FILE_ERROR };
    }
    byteOffset = receivedBytes;
    upload.onChunkReceived(receivedBytes);
  }
  return { error: UNREADABLE_FILE_ERROR };
}
