import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { isMissingContentError } from '../../services/api/apiError';
import { communitiesApi } from '../../services/api/communitiesApi';
import { flattenPages } from '../../services/api/cursorPaging';
import type { Community } from '../../services/api/generated';
import { isMember } from '../../utils/membership';

type ChatIdsByCommunityId = Record<string, string>;

const { deleteCommunity, getCommunity, leaveCommunity, listMyCommunityPages } =
  communitiesApi.endpoints;

function recordMembership(state: ChatIdsByCommunityId, community: Community): void {
  if (isMember(community)) {
    state[community.id] = community.chatGroupId;
  } else {
    delete state[community.id];
  }
}

/**
 * The communities whose content this device may have cached. A membership can end while the app is
 * closed, so the end is detected as a key leaving this slice, also after a restart.
 */
export const joinedCommunitiesSlice = createSlice({
  name: 'joinedCommunities',
  initialState: {} as ChatIdsByCommunityId,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(listMyCommunityPages.matchFulfilled, (state, { payload }) => {
        const isComplete = payload.pages.some(page => page.nextCursor === undefined);
        const nextState = isComplete ? {} : state;
        flattenPages(payload).forEach(community => recordMembership(nextState, community));
        return nextState;
      })
      .addMatcher(getCommunity.matchFulfilled, (state, { payload }) => {
        recordMembership(state, payload);
      })
      .addMatcher(getCommunity.matchRejected, (state, { meta, payload }) => {
        if (isMissingContentError(payload)) {
          delete state[meta.arg.originalArgs.id];
        }
      })
      .addMatcher(
        isAnyOf(deleteCommunity.matchFulfilled, leaveCommunity.matchFulfilled),
        (state, { meta }) => {
          delete state[meta.arg.originalArgs.id];
        },
      ),
  selectors: {
    selectJoinedCommunityId: (state, chatId: string) =>
      Object.keys(state).find(communityId => state[communityId] === chatId),
  },
});

export const { selectJoinedCommunityId } = joinedCommunitiesSlice.selectors;
