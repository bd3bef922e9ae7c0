import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuButton } from '../../components/overlays/MenuButton';
import type { Community } from '../../services/api/generated';
import { isLeader, isMember, isModerator } from '../../utils/membership';
import { useLeaveCommunity } from './useLeaveCommunity';

interface CommunityMenuProps {
  community: Community;
  onEditPrompt: () => void;
}

export function CommunityMenu({ community, onEditPrompt }: CommunityMenuProps): ReactElement {
  const { navigate } = useNavigation();
  const leaveCommunity = useLeaveCommunity(community);
  const communityId = community.id;
  return (
    <MenuButton
      label="Community options"
      variant="outlined"
      actions={[
        isModerator(community) && {
          label: community.prompt === undefined ? 'Pin a prompt' : 'Edit pinned prompt',
          icon: 'pin-outline',
          onPress: onEditPrompt,
        },
        isModerator(community) && {
          label: 'Manage members',
          icon: 'account-group-outline',
          onPress: () => navigate('Members', { communityId }),
        },
        isLeader(community) && {
          label: 'Community settings',
          icon: 'cog-outline',
          onPress: () => navigate('CommunitySettings', { communityId }),
        },
        !isLeader(community) && {
          label: 'Report community',
          icon: 'flag-outline',
          onPress: () => navigate('Report', { targetType: 'community', targetId: communityId }),
        },
        isMember(community) && {
          label: 'Leave community',
          icon: 'logout',
          isDestructive: true,
          onPress: leaveCommunity,
        },
      ]}
    />
  );
}
