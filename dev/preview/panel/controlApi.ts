import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Tokens } from '../../../src/services/api/generated';

interface ModelState {
  isFailing: boolean;
}

/** The panel opens before the server is ready, and codes arrive at any time. */
export const POLLING_OPTIONS = { pollingInterval: 2000 };

/** The development server's control listener. */
export const controlApi = createApi({
  baseQuery: fetchBaseQuery({ baseUrl: '/dev' }),
  tagTypes: ['model'],
  endpoints: build => ({
    listLogins: build.query<{ email: string; displayName: string }[], void>({
      query: () => '/logins',
    }),
    listCodes: build.query<{ email: string; code: string }[], void>({ query: () => '/codes' }),
    createTokens: build.mutation<Tokens, { email: string }>({
      query: body => ({ url: '/tokens', method: 'POST', body }),
    }),
    getModel: build.query<ModelState, void>({ query: () => '/model', providesTags: ['model'] }),
    updateModel: build.mutation<unknown, ModelState>({
      query: body => ({ url: '/model', method: 'PUT', body }),
      invalidatesTags: ['model'],
    }),
  }),
});
