import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { CommunityCard, formatMembership } from '../../components/communities/CommunityCard';
import { formatBadgeCount } from '../../components/CountBadge';
import { Touchable } from '../../components/Touchable';
import type { Community } from '../../services/api/generated';
import { formatCount } from '../../utils/formatCount';

function formatActivity({ unreadCount, joinRequestCount }: Community): string | undefined {
  if (unreadCount > 0) {
    return unreadCount === 1 ? '1 new message' : `${formatBadgeCount(unreadCount)} new messages`;
  }
  return joinRequestCount > 0 ? formatCount(joinRequestCount, 'join request') : undefined;
}

export function CommunityListItem({ community }: { community: Community }): ReactElement {
  const navigation = useNavigation();
  const { id, name, membership, memberCount } = community;
  const activity = formatActivity(community);
  const labelParts = [
    name,
    membership && formatMembership(membership),
    formatCount(memberCount, 'member'),
    activity,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('CommunityHome', { communityId: id })}
    >
      <CommunityCard
        community={community}
        variant="summary"
        detail={
          <AppText variant="metadata" weight="bold" color="primaryText">
            {activity}
          </AppText>
        }
      />
    </Touchable>
  );
}
