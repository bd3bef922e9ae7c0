import type { UserSummary } from '../services/api/generated';
import { useRemoveFollowerMutation } from '../services/api/usersApi';
import { useConfirmedRequest } from './useConfirmedRequest';

/** Returns a function that asks first, then ends `follower`'s follow of the current user. */
export function useRemoveFollower(follower: UserSummary): () => Promise<void> {
  const sendConfirmedRequest = useConfirmedRequest();
  const [removeFollower] = useRemoveFollowerMutation();
  return () =>
    sendConfirmedRequest({
      title: `Remove ${follower.displayName}?`,
      message: "They'll stop seeing what you share with followers. We won't tell them.",
      confirmLabel: 'Remove',
      isDestructive: true,
      sendRequest: () => removeFollower({ userId: follower.id }),
      successMessage: 'Follower removed',
    });
}
