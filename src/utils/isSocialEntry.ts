import type { Entry } from '../services/api/generated';

/** Whether an entry is shared, or has likes or comments from when it was. */
export function isSocialEntry({ visibility, likeCount, commentCount }: Entry): boolean {
  return visibility !== 'private' || likeCount + commentCount > 0;
}
