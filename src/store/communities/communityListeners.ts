import { isAnyOf } from '@reduxjs/toolkit';

import { isMissingContentError } from '../../services/api/apiError';
import { commentsApi } from '../../services/api/commentsApi';
import { communitiesApi } from '../../services/api/communitiesApi';
import { serverEvents, socketConnected } from '../realtime/socketSlice';
import { selectCurrentUser } from '../sessionSlice';
import { evictImages, evictRecords, type CachedRecord } from '../social/cachedRecords';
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
  return (dispatch, _getState, { pageCache, services }) => {
    dispatch(evictCommunityRecords(communityId, record => record.communityId === communityId));
    dispatch(
      evictRecords(
        chatId,
        (record: CachedRecord & { chatId?: string }) => record.chatId === chatId,
      ),
    );
    dispatch(evictImages());
    // A comment does not name its community, so every stored page of that endpoint is removed.
    pageCache
      .removePagesContaining(commentsApi.endpoints.listCommentPages.name)
      .catch(error => services.crashReporter.reportError(error));
    dispatch(
      util.invalidateTags([
        'badges',
        'comments',
        'communities',
        'members',
        'messages',
        'notifications',
      ]),
    );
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

  // Detects a removal even if the user never opens the list.
  startListening({
    matcher: isAnyOf(socketConnected, serverEvents['chat:content-hidden']),
    effect: (_action, { dispatch, getState }) => {
      if (Object.keys(getState().joinedCommunities).length > 0) {
        const options = { forceRefetch: true, subscribe: false };
        void dispatch(endpoints.listMyCommunityPages.initiate(undefined, options));
      }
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
