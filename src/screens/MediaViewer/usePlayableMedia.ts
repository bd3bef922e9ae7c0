import { useState } from 'react';

import type { LocalVideo } from '../../platform/mediaPicker';
import type { Media } from '../../services/api/generated';
import { isLocalMedia, type EntryMedia } from '../../services/sync/draft';
import { useAppSelector } from '../../store/hooks';

function toServerVideo({ kind, width, height, byteCount }: LocalVideo, id: string): Media {
  return {
    id,
    kind,
    width,
    height,
    url: `/media/${id}`,
    status: 'ready',
    receivedBytes: byteCount,
  };
}

/**
 * A draft can sync while the viewer is open, which deletes its files and their upload records.
 * Returns `media` with each such video replaced by its copy on the server.
 */
export function usePlayableMedia(media: EntryMedia[]): EntryMedia[] {
  const uploads = useAppSelector(state => state.uploads);
  const [seen, setSeen] = useState({ latestUploads: uploads, allUploads: uploads });
  if (seen.latestUploads !== uploads) {
    setSeen({ latestUploads: uploads, allUploads: { ...seen.allUploads, ...uploads } });
  }

  return media.map(item => {
    if (!isLocalMedia(item) || item.kind !== 'video' || uploads[item.fileName]) {
      return item;
    }
    const mediaId = seen.allUploads[item.fileName]?.mediaId;
    return mediaId === undefined ? item : toServerVideo(item, mediaId);
  });
}
