import { useState } from 'react';

import { hasErrorCode } from '../../services/api/apiError';
import { useGetMeQuery } from '../../services/api/generated';
import type { QueryResult } from '../../services/api/queryResult';

/**
 * Sign-in also leads to setup when the account fails to load, although it may have a profile.
 * `error` is that failure, until the server has once answered that the profile is missing.
 */
export function useAccountLoadError(): QueryResult<never> {
  const { error, isFetching, refetch } = useGetMeQuery();
  const [isProfileMissing, setIsProfileMissing] = useState(false);
  if (!isProfileMissing && hasErrorCode(error, 'profile_required')) {
    setIsProfileMissing(true);
  }
  return { error: isProfileMissing ? undefined : error, isFetching, refetch };
}
