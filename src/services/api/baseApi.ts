import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiClient, ApiRequest } from './apiClient';
import type { ApiError } from './apiError';

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, { extra }) =>
  (extra as { apiClient: ApiClient }).apiClient.sendRequest(request);

/** The API slice into which the generated and the infinite-query endpoints are injected. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
});
