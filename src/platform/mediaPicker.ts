export type MediaKind = 'photo' | 'video';

/** A file in app-private storage. Persist the name: its URI changes when iOS updates the app. */
export interface StoredFile {
  fileName: string;
  byteCount: number;
}

export interface LocalPhoto extends StoredFile {
  kind: 'photo';
  width: number;
  height: number;
}

export interface LocalVideo extends StoredFile {
  kind: 'video';
  /** Width and height are those of the poster, and give the upright aspect ratio. */
  width: number;
  height: number;
  durationSec: number;
  poster: LocalPhoto;
}

export type LocalMedia = LocalPhoto | LocalVideo;

export type PickRequest =
  | { source: 'library'; kind: MediaKind | 'mixed'; maxCount: number }
  | { source: 'camera'; kind: MediaKind };

export interface MediaRejection {
  kind: MediaKind;
  reason: 'tooLong' | 'tooLarge' | 'unreadable';
}

export type PickResult =
  /** Each selected file is in one of the two lists, so a rejected file does not discard the rest. */
  | { status: 'picked'; media: LocalMedia[]; rejections: MediaRejection[] }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' }
  | { status: 'cameraUnavailable' };

export interface MediaPicker {
  /**
   * Resolves once photos are resized, videos are compressed, and both are in `FileStore`.
   * The caller owns the stored files and deletes them.
   */
  pickMedia(request: PickRequest): Promise<PickResult>;
  /** True while `pickMedia` is pending. */
  isOpen(): boolean;
}
