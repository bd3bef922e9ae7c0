import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiError, ApiResult } from './apiError';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

interface BaseQueryExtra {
  apiClient: { sendRequest(request: ApiRequest): Promise<ApiResult> };
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, { extra }) =>
  (extra as BaseQueryExtra).apiClient.sendRequest(request);

/** The API slice into which the generated and the infinite-query endpoints are injected. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
