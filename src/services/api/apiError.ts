import type { Problem, ProblemCode } from './generated';

/** `network_error`: the server did not answer. `storage_error`: the device could not store data. */
export type ApiErrorCode = ProblemCode | 'network_error' | 'storage_error';

/** A failed request, as a plain object that Redux can store. Without an answer, `status` is 0. */
export type ApiError = Partial<Omit<Problem, 'code'>> & { code: ApiErrorCode; status: number };

export type ApiResult<Data = unknown> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export const NETWORK_ERROR: ApiError = { code: 'network_error', status: 0 };
export const STORAGE_ERROR: ApiError = { code: 'storage_error', status: 0 };

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return isApiError(error) && error.code === code;
}

/** Whether the content is hidden from this user or does not exist. */
export function isMissingContentError(error: unknown): boolean {
  return isApiError(error) && (error.status === 403 || error.status === 404);
}

/** Whether the same request can succeed later without a change. */
export function isTransientError({ status }: ApiError): boolean {
  return status === 0 || status === 401 || status === 429 || status >= 500;
}
