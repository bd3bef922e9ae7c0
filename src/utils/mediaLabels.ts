import type { MediaKind } from '../platform/mediaPicker';
import type { EntryMedia } from '../services/sync/draft';

export const MEDIA_KIND_LABELS: Record<MediaKind, string> = { photo: 'Photo', video: 'Video' };

/** Returns "Photo 2 of 3", or "Photo" if `media` has one element. */
export function formatMediaLabel(media: readonly EntryMedia[], index: number): string {
  const kindLabel = MEDIA_KIND_LABELS[media[index].kind];
  return media.length > 1 ? `${kindLabel} ${index + 1} of ${media.length}` : kindLabel;
}

/** Returns "0:07" or "1:00". */
export function formatDuration(durationSec: number): string {
  const secondCount = Math.round(durationSec);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
