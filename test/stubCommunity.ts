import type { Community, Member, Role } from '../src/services/api/generated';
import { buildCommunity, buildUserSummary } from './builders';
import { stubApi } from './stubApi';

/** Stubs a community without posts, in which the signed-in user has `role`. */
export function stubCommunity(role: Role, overrides: Partial<Community> = {}): Community {
  const community = buildCommunity({ membership: { role, status: 'active' }, ...overrides });
  stubApi({ 'GET /communities/:id': community, 'GET /communities/:id/feed': { results: [] } });
  return community;
}

export function buildMember(displayName: string, overrides: Partial<Member> = {}): Member {
  const user = buildUserSummary({ displayName });
  return { userId: user.id, user, role: 'member', status: 'active', ...overrides };
}
