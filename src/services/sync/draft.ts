import type { LocalMedia } from '../../platform/mediaPicker';
import type { LocalDate } from '../../utils/dates';
import { isTransientError, type ApiError } from '../api/apiError';
import type { Entry, Media, SaveEntryRequest } from '../api/generated';

/** White space and the zero-width characters of the server's `usertext.Trim`. */
const OUTER_BLANKS_PATTERN = /^[\s\u0085\u200b\u2060]+|[\s\u0085\u200b\u2060]+$/g;

/** A photo or video on the server, or one that is still on the device. */
export type EntryMedia = Media | LocalMedia;

/** What the user writes. An `Entry` from the server is assignable to it. */
export interface EntryContent extends Pick<
  Entry,
  'items' | 'emotion' | 'visibility' | 'communityId' | 'communityName'
> {
  media: EntryMedia[];
}

/** One version of a date's entry on the device. */
export interface EntryVersion {
  content: EntryContent;
  /** The server revision from which `content` was edited. Absent for a new entry. */
  baseRevision?: number;
}

export type DraftFailure = ApiError & {
  /** The `getMediaKey` of the file whose upload failed, if that was the cause. */
  mediaKey?: string;
};

/** A saved version that the server has not accepted yet. */
export interface Draft extends EntryVersion {
  date: LocalDate;
  idempotencyKey: string;
  /** A request that may have reached the server. It can belong to an earlier save of this date. */
  unansweredRequest?: SaveEntryRequest;
  /** Why the last attempt failed. The queue skips the draft until this is cleared. */
  failure?: DraftFailure;
}

export type DraftStatus = 'waiting' | 'uploading' | 'failed' | 'refused' | 'conflict';

export function hasConflict({ failure }: Draft): boolean {
  return failure?.code === 'revision_conflict' || failure?.code === 'entry_deleted';
}

export function getDraftStatus(draft: Draft, isOffline: boolean): DraftStatus {
  const { failure } = draft;
  if (hasConflict(draft)) {
    return 'conflict';
  }
  if (failure && !isTransientError(failure)) {
    return 'refused';
  }
  if (isOffline) {
    return 'waiting';
  }
  return failure ? 'failed' : 'uploading';
}

export function isLocalMedia(media: EntryMedia): media is LocalMedia {
  return 'fileName' in media;
}

export function getMediaKey(media: EntryMedia): string {
  return isLocalMedia(media) ? media.fileName : media.id;
}

export function toEntryVersion(entry: Entry): EntryVersion {
  const { items, emotion, visibility, communityId, communityName, media, revision } = entry;
  return {
    content: { items, emotion, visibility, communityId, communityName, media },
    baseRevision: revision,
  };
}

export function buildSaveRequest(draft: Draft, mediaIds: string[]): SaveEntryRequest {
  const { idempotencyKey, baseRevision } = draft;
  const { items, emotion, visibility, communityId } = draft.content;
  return { idempotencyKey, baseRevision, items, emotion, visibility, communityId, mediaIds };
}

/**
 * Returns the replay of a save that the user has since withdrawn from its audience. The server
 * recognizes it by its key; if the save never arrived, the replay must not be what publishes it.
 */
export function toPrivateReplay(request: SaveEntryRequest): SaveEntryRequest {
  return { ...request, visibility: 'private', communityId: undefined };
}

/** Returns the items as the server stores them: trimmed, not blank, and without NUL. */
export function listWrittenItems(items: string[]): string[] {
  return items
    .map(item => item.replaceAll('\0', '').replace(OUTER_BLANKS_PATTERN, ''))
    .filter(item => item !== '');
}

/** Returns the `getMediaKey` of the file that the server has refused, if any. */
export function getRefusedMediaKey({ failure }: Draft): string | undefined {
  return failure && !isTransientError(failure) ? failure.mediaKey : undefined;
}
