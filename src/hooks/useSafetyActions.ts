import { useNavigation } from '@react-navigation/native';

import type { MenuAction } from '../components/ActionMenu';
import type { RouteParamList } from '../navigation/routes';
import { useBlockUser } from './useBlockUser';
import { useCurrentUser } from './useSession';

/** Returns a menu's Report and Block actions, or none if `target` belongs to the current user. */
export function useSafetyActions(
  target: Required<RouteParamList['Report']>,
  onBlocked?: () => void,
): MenuAction[] {
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const blockUser = useBlockUser();

  async function handleBlock(): Promise<void> {
    if (await blockUser(target.user)) {
      onBlocked?.();
    }
  }

  if (target.user.id === currentUser.id) {
    return [];
  }
  return [
    { label: 'Report', icon: 'flag-outline', onPress: () => navigation.navigate('Report', target) },
    {
      label: `Block @${target.user.handle}`,
      icon: 'account-cancel-outline',
      isDestructive: true,
      onPress: handleBlock,
    },
  ];
}
