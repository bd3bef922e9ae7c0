import type { DownloadRequest } from '../platform/fileStore';
import { NETWORK_ERROR, type ApiErrorCode, type ApiResult } from '../services/api/apiError';
import type { AppThunk } from './types';

// The body of a refusal goes into the file, so only its status is known.
const ERROR_CODES_BY_STATUS: Record<number, ApiErrorCode | undefined> = {
  401: 'unauthenticated',
  429: 'rate_limited',
  503: 'unavailable',
};

/** Downloads the journal's archive and returns its URI. A failure leaves no file behind. */
export function downloadArchive(
  request: Omit<DownloadRequest, 'url' | 'headers'>,
): AppThunk<Promise<ApiResult<string>>> {
  return async (_dispatch, _getState, { apiClient, services: { config, files } }) => {
    const result = await apiClient.sendAuthorized<string>(async headers => {
      try {
        const { status, uri } = await files.download({
          ...request,
          url: `${config.apiUrl}/me/export`,
          headers,
        });
        return status === 200
          ? { data: uri }
          : { error: { status, code: ERROR_CODES_BY_STATUS[status] ?? 'internal_error' } };
      } catch {
        return { error: NETWORK_ERROR };
      }
    });
    if (result.error) {
      await files.deleteDownload();
    }
    return result;
  };
}
