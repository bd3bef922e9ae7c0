import { isAnyOf } from '@reduxjs/toolkit';

import { isMissingContentError } from '../../services/api/apiError';
import { communitiesApi } from '../../services/api/communitiesApi';
import { feedApi } from '../../services/api/feedApi';
import type { ListedUser } from '../../services/api/generated';
import { usersApi } from '../../services/api/usersApi';
import type { AppThunk, StartAppListening } from '../types';
import { evictImages, evictRecord, evictRecords } from './cachedRecords';

const { endpoints } = usersApi;

const isEntryRejection = isAnyOf(
  endpoints.createComment.matchRejected,
  endpoints.getEntry.matchRejected,
  endpoints.likeEntry.matchRejected,
  endpoints.unlikeEntry.matchRejected,
);
const isUserRejection = isAnyOf(
  endpoints.followUser.matchRejected,
  endpoints.getProfile.matchRejected,
);

/** The blocker manages hidden users in the first, and a community's Leaders in the second. */
const HIDDEN_USER_LIST_NAMES: string[] = [
  endpoints.listBlockedUserPages.name,
  communitiesApi.endpoints.listMemberPages.name,
];

function evictUser(hiddenUserId: string): AppThunk {
  return evictRecords(
    hiddenUserId,
    ({ id, actorId, authorId, peer, senderId, userId }, endpointName) =>
      !HIDDEN_USER_LIST_NAMES.includes(endpointName) &&
      [id, actorId, authorId, peer?.id, senderId, userId].includes(hiddenUserId),
  );
}

/** Evicts the user's entries from the feed, and their followers-only entries from everywhere. */
export function evictUnfollowedContent(user: ListedUser): AppThunk {
  return evictRecords(user.id, ({ authorId, visibility }, endpointName) => {
    const isInFeed = endpointName === feedApi.endpoints.listFeedPages.name;
    const isFollowersOnly =
      visibility === 'followers' || (visibility === 'public' && user.isPrivate);
    return authorId === user.id && (isInFeed || isFollowersOnly);
  });
}

/** Evicts content that a response shows to be hidden, whichever screen sent the request. */
export function addHiddenContentListeners(startListening: StartAppListening): void {
  startListening({
    matcher: endpoints.blockUser.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      dispatch(evictUser(meta.arg.originalArgs.id));
      dispatch(evictImages());
    },
  });

  startListening({
    matcher: endpoints.removeFollower.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      const { userId } = meta.arg.originalArgs;
      const listName = endpoints.listFollowerPages.name;
      dispatch(evictRecords(userId, ({ id }, name) => id === userId && name === listName));
    },
  });

  startListening({
    matcher: endpoints.deleteComment.matchFulfilled,
    effect: ({ meta }, { dispatch }) => dispatch(evictRecord(meta.arg.originalArgs.id)),
  });

  startListening({
    predicate: action => isMissingContentError(action.payload),
    effect: (action, { dispatch }) => {
      if (isEntryRejection(action)) {
        dispatch(evictRecord(action.meta.arg.originalArgs.id));
      }
      if (isUserRejection(action)) {
        dispatch(evictUser(action.meta.arg.originalArgs.id));
      }
    },
  });
}
