import { communitiesApi } from '../services/api/communitiesApi';
import { flattenPages } from '../services/api/cursorPaging';
import { useGetCommunityQuery, type Community } from '../services/api/generated';
import { useAppSelector } from '../store/hooks';

/** Has the shape of a query result, for `QueryView`. */
interface CommunityQuery {
  currentData?: Community;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

const selectMyCommunitiesQuery = communitiesApi.endpoints.listMyCommunityPages.select();

/** Until the community has loaded, as when offline, its row in the user's list stands in. */
export function useCommunity(communityId: string): CommunityQuery {
  const { currentData, error, isFetching, refetch } = useGetCommunityQuery({ id: communityId });
  const listedCommunity = useAppSelector(state =>
    flattenPages(selectMyCommunitiesQuery(state).data).find(({ id }) => id === communityId),
  );
  return { currentData: currentData ?? listedCommunity, error, isFetching, refetch };
}
