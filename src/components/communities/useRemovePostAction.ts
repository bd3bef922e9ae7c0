import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';

import { useConfirmedRequest } from '../../hooks/useConfirmedRequest';
import { useRemoveCommunityEntryMutation } from '../../services/api/communitiesApi';
import { useGetCommunityQuery, type Entry } from '../../services/api/generated';
import { isModerator } from '../../utils/membership';
import type { MenuAction } from '../overlays/ActionMenu';

/** Returns `getExtraAction` for the community's post cards, if the user is its moderator. */
export function useRemovePostAction(
  communityId: string | undefined,
): (entry: Entry) => MenuAction | false {
  const { currentData: community } = useGetCommunityQuery(
    communityId ? { id: communityId } : skipToken,
  );
  const moderatedId = community && isModerator(community) ? community.id : undefined;
  const sendConfirmedRequest = useConfirmedRequest();
  const [removeEntry] = useRemoveCommunityEntryMutation();
  return useCallback(
    entry =>
      moderatedId !== undefined && {
        label: 'Remove from community',
        icon: 'minus-circle-outline',
        isDestructive: true,
        onPress: () =>
          sendConfirmedRequest({
            title: 'Remove this post?',
            message:
              "Members will no longer see it. It becomes private and stays in its author's journal.",
            confirmLabel: 'Remove',
            isDestructive: true,
            sendRequest: () => removeEntry({ id: moderatedId, entryId: entry.id }),
            successMessage: 'Post removed',
          }),
      },
    [moderatedId, removeEntry, sendConfirmedRequest],
  );
}
