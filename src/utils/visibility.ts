import type { Entry, Visibility } from '../services/api/generated';

export type Audience = Pick<Entry, 'visibility' | 'communityId' | 'communityName'>;

export const VISIBILITY_LABELS: Record<Visibility, string> = {
  private: 'Private',
  followers: 'Followers',
  public: 'Public',
  community: 'Community',
};

export const VISIBILITY_ICONS = {
  private: 'lock-outline',
  followers: 'account-multiple-outline',
  public: 'earth',
  community: 'account-group-outline',
} as const;

export function isSameAudience(first: Audience, second: Audience): boolean {
  return first.visibility === second.visibility && first.communityId === second.communityId;
}

/** Names who can see an entry, as the subject of a sentence in lower case. */
export function describeAudience(audience: Audience, isAccountPrivate: boolean): string {
  switch (audience.visibility) {
    case 'private':
      return 'only you';
    case 'followers':
      return 'your followers';
    case 'public':
      return isAccountPrivate ? 'your followers' : 'anyone on Threefold';
    case 'community':
      return `members of ${audience.communityName ?? 'the community'}`;
  }
}
