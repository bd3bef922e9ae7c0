import { useCallback } from 'react';

import type { MenuAction } from '../../components/ActionMenu';
import { useConfirmedRequest } from '../../hooks/useConfirmedRequest';
import { useRemoveCommunityEntryMutation } from '../../services/api/communitiesApi';
import type { Entry } from '../../services/api/generated';

/** Returns a moderator's `getExtraAction` for the community's post cards. */
export function useRemovePostAction(communityId: string): (entry: Entry) => MenuAction {
  const sendConfirmedRequest = useConfirmedRequest();
  const [removeEntry] = useRemoveCommunityEntryMutation();
  return useCallback(
    entry => ({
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
          sendRequest: () => removeEntry({ id: communityId, entryId: entry.id }),
          successMessage: 'Post removed',
        }),
    }),
    [communityId, removeEntry, sendConfirmedRequest],
  );
}
