import type { Community, Role } from '../services/api/generated';

export const ROLE_LABELS: Record<Role, string> = {
  leader: 'Leader',
  coleader: 'Co-Leader',
  member: 'Member',
};

/** Returns the user's role, or undefined for a non-member and for a pending request. */
function getActiveRole({ membership }: Community): Role | undefined {
  return membership?.status === 'active' ? membership.role : undefined;
}

export function isMember(community: Community): boolean {
  return getActiveRole(community) !== undefined;
}

export function isLeader(community: Community): boolean {
  return getActiveRole(community) === 'leader';
}

export function isModerator(community: Community): boolean {
  return isLeader(community) || getActiveRole(community) === 'coleader';
}
