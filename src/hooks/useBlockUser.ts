import { getErrorMessage } from '../services/api/errorMessages';
import { useBlockUserMutation, type UserSummary } from '../services/api/generated';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

/** Returns a function that asks, blocks `user`, and resolves to whether they are now blocked. */
export function useBlockUser(): (user: UserSummary) => Promise<boolean> {
  const confirm = useConfirm();
  const showToast = useToast();
  const [blockUser] = useBlockUserMutation();

  return async ({ id, displayName }) => {
    const isConfirmed = await confirm({
      title: `Block ${displayName}?`,
      message:
        "You won't see each other's posts, comments or messages, and you'll stop following each other. We won't tell them.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    const { error } = await blockUser({ id });
    if (error) {
      showToast(getErrorMessage(error), 'error');
      return false;
    }
    showToast(`${displayName} is blocked`);
    return true;
  };
}
