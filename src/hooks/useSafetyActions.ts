import { useNavigation } from '@react-navigation/native';

import type { MenuAction } from '../components/overlays/ActionMenu';
import type { RouteParamList } from '../navigation/routes';
import { useBlockUserMutation } from '../services/api/usersApi';
import { useConfirmedRequest } from './useConfirmedRequest';
import { useCurrentUser } from './useSession';

/** Returns a menu's Report and Block actions, or none if `target` belongs to the current user. */
export function useSafetyActions(
  target: Required<RouteParamList['Report']>,
  onBlocked?: () => void,
): MenuAction[] {
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const sendConfirmedRequest = useConfirmedRequest();
  const [blockUser] = useBlockUserMutation();
  const { id, displayName, handle } = target.user;

  function handleBlock(): Promise<void> {
    return sendConfirmedRequest({
      title: `Block ${displayName}?`,
      message:
        "You won't see each other's posts, comments or messages, and you'll stop following each other. We won't tell them.",
      confirmLabel: 'Block',
      isDestructive: true,
      sendRequest: () => blockUser({ id }),
      successMessage: `${displayName} is blocked`,
      onSuccess: onBlocked,
    });
  }

  if (id === currentUser.id) {
    return [];
  }
  return [
    { label: 'Report', icon: 'flag-outline', onPress: () => navigation.navigate('Report', target) },
    {
      label: `Block @${handle}`,
      icon: 'account-cancel-outline',
      isDestructive: true,
      onPress: handleBlock,
    },
  ];
}
