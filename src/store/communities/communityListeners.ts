import { isAnyOf } from '@reduxjs/toolkit';

import { isMissingContentError } from '../../services/api/apiError';
import { communitiesApi } from '../../services/api/communitiesApi';
import { selectCurrentUser } from '../sessionSlice';
import { evictRecords, type CachedRecord } from '../social/cachedRecords';
import type { AppThunk, StartAppListening } from '../types';

const { endpoints, util } = communitiesApi;

const isRestrictedListRejection = isAnyOf(
  endpoints.listCommunityEntryPages.matchRejected,
  endpoints.listMemberPages.matchRejected,
);

/** The user's own entries leave only the community's feed, since they stay in the journal. */
function evictCommunityRecords(id: string, isMatch: (record: CachedRecord) => boolean): AppThunk {
  return (dispatch, getState) => {
    const userId = selectCurrentUser(getState())?.id;
    dispatch(
      evictRecords(id, (record, endpointName) => {
        const isInFeed = endpointName === endpoints.listCommunityEntryPages.name;
        return isMatch(record) && (isInFeed || record.authorId !== userId);
      }),
    );
  };
}

function evictCommunityContent(communityId: string, chatId: string): AppThunk {
  return dispatch => {
    dispatch(evictCommunityRecords(communityId, record => record.communityId === communityId));
    dispatch(evictRecords(chatId, record => 'chatId' in record && record.chatId === chatId));
    dispatch(util.invalidateTags(['badges', 'communities', 'messages', 'notifications']));
    // The user's posts have become private, with new revisions.
    dispatch(util.invalidateTags(['entries', 'journal', 'users']));
  };
}

export function addCommunityListeners(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.joinedCommunities !== previousState.joinedCommunities &&
      selectCurrentUser(state)?.id === selectCurrentUser(previousState)?.id,
    effect: (_action, { dispatch, getOriginalState, getState }) => {
      const { joinedCommunities } = getState();
      for (const [communityId, chatId] of Object.entries(getOriginalState().joinedCommunities)) {
        if (!(communityId in joinedCommunities)) {
          dispatch(evictCommunityContent(communityId, chatId));
        }
      }
    },
  });

  startListening({
    matcher: endpoints.removeCommunityEntry.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      const { entryId } = meta.arg.originalArgs;
      dispatch(evictCommunityRecords(entryId, record => record.id === entryId));
    },
  });

  // A refusal means that the cached membership or role is stale.
  startListening({
    predicate: action => isRestrictedListRejection(action) && isMissingContentError(action.payload),
    effect: (_action, { dispatch }) => {
      dispatch(util.invalidateTags(['communities']));
    },
  });
}
