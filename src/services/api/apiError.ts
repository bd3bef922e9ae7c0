import type { Problem, ProblemCode } from './generated';

/** `network_error` means that no answer came from the Threefold server. */
export type ApiErrorCode = ProblemCode | 'network_error';

/** A failed request. It is a plain object, because Redux stores it. */
export type ApiError = Partial<Omit<Problem, 'code'>> & { code: ApiErrorCode; status: number };

export type ApiResult<Data = unknown> =
  | { data: Data; error?: undefined }
  | { data?: undefined; error: ApiError };

export const NETWORK_ERROR: ApiError = { code: 'network_error', status: 0 };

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
export function isTransientError({ code, status }: ApiError): boolean {
  return code === 'network_error' || status === 401 || status === 429 || status >= 500;
}
