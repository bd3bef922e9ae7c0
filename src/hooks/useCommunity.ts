import { skipToken } from '@reduxjs/toolkit/query';

import { communitiesApi } from '../services/api/communitiesApi';
import { flattenPages } from '../services/api/cursorPaging';
import { useGetCommunityQuery, type Community } from '../services/api/generated';
import type { QueryResult } from '../services/api/queryResult';
import { useAppSelector } from '../store/hooks';

const selectMyCommunitiesQuery = communitiesApi.endpoints.listMyCommunityPages.select();

/** Until the community has loaded, as when offline, its row in the user's list stands in. */
export function useCommunity(communityId: string | undefined): QueryResult<Community> {
  const { currentData, error, isFetching, refetch } = useGetCommunityQuery(
    communityId === undefined ? skipToken : { id: communityId },
  );
  const listedCommunity = useAppSelector(state =>
    flattenPages(selectMyCommunitiesQuery(state).data).find(({ id }) => id === communityId),
  );
  return { currentData: currentData ?? listedCommunity, error, isFetching, refetch };
}
