import { isApiError, NETWORK_ERROR, type ApiResult } from './apiError';

export interface HttpResponse {
  status: number;
  body: string;
}

/** An answer that is neither JSON nor problem details came from a proxy, not from the server. */
export function parseResponse<Data>({ status, body }: HttpResponse): ApiResult<Data> {
  let payload: unknown;
  try {
    payload = body === '' ? null : JSON.parse(body);
  } catch {
    return { error: NETWORK_ERROR };
  }
  if (status >= 200 && status < 300) {
    return { data: payload as Data };
  }
  return { error: isApiError(payload) ? payload : NETWORK_ERROR };
}
