import type { Entry } from '../../services/api/generated';
import { isLocalMedia, type EntryContent } from '../../services/sync/draft';

/** The server deletes the media that its entry no longer holds, and refuses a save that names it. */
export function omitDeletedMedia(content: EntryContent, remoteEntry?: Entry): EntryContent {
  const remoteIds = remoteEntry?.media.map(media => media.id) ?? [];
  const media = content.media.filter(item => isLocalMedia(item) || remoteIds.includes(item.id));
  return { ...content, media };
}
