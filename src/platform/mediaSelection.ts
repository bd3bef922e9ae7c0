import type {
  LocalMedia,
  MediaKind,
  MediaPicker,
  MediaRejection,
  PickRequest,
  PickResult,
} from './mediaPicker';

export type PreparedMedia = LocalMedia | MediaRejection['reason'];

export interface SelectedFile {
  kind: MediaKind;
  prepare(): Promise<PreparedMedia>;
}

/** Prepares one file at a time, since phones have few hardware video encoders. */
export async function prepareSelection(files: SelectedFile[]): Promise<PickResult> {
  const media: LocalMedia[] = [];
  const rejections: MediaRejection[] = [];
  for (const { kind, prepare } of files) {
    const prepared = await prepare().catch(() => 'unreadable' as const);
    if (typeof prepared === 'string') {
      rejections.push({ kind, reason: prepared });
    } else {
      media.push(prepared);
    }
  }
  return { status: 'picked', media, rejections };
}

export function getMaxCount(request: PickRequest): number {
  return request.source === 'library' ? request.maxCount : 1;
}

/** Adds `isOpen`, and answers a second request (a double tap) as cancelled while one is pending. */
export function createMediaPicker(pickMedia: MediaPicker['pickMedia']): MediaPicker {
  let isOpen = false;
  return {
    isOpen: () => isOpen,
    async pickMedia(request) {
      if (isOpen) {
        return { status: 'cancelled' };
      }
      isOpen = true;
      try {
        return await pickMedia(request);
      } finally {
        isOpen = false;
      }
    },
  };
}
