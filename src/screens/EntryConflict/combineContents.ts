import { limits } from '../../services/api/limits.generated';
import { getMediaKey, type EntryContent } from '../../services/sync/draft';
import { isSameAudience, type Audience } from '../../utils/visibility';

const PRIVATE_AUDIENCE: Audience = {
  visibility: 'private',
  communityId: undefined,
  communityName: undefined,
};

/**
 * Keeps every distinct item, photo and video of both versions, even past a limit, which the editor
 * then flags. Items beyond the third join the earlier fields on a new line. Versions with different
 * audiences combine into a private entry, so that neither text reaches new readers.
 */
export function combineContents(local: EntryContent, remote: EntryContent): EntryContent {
  const { maxItems } = limits.entryItems;
  const distinctItems = [...new Set([...local.items, ...remote.items])];
  const items = Array.from({ length: maxItems }, (_, fieldIndex) =>
    distinctItems.filter((_item, index) => index % maxItems === fieldIndex).join('\n'),
  );
  const mediaByKey = new Map(
    [...local.media, ...remote.media].map(media => [getMediaKey(media), media]),
  );

  return {
    ...local,
    ...(!isSameAudience(local, remote) && PRIVATE_AUDIENCE),
    items,
    emotion: local.emotion ?? remote.emotion,
    media: [...mediaByKey.values()],
  };
}
