import { useDispatch, useSelector } from 'react-redux';

import type { ApiClient } from '../services/api/apiClient';
import type { AppDispatch, AppThunk, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

const getApiClient: AppThunk<ApiClient> = (_dispatch, _getState, { apiClient }) => apiClient;

/** For requests that bypass RTK Query and need the access token: the socket, media and downloads. */
export function useApiClient(): ApiClient {
  return useAppDispatch()(getApiClient);
}
