import type { MediaKind } from './mediaPicker';

export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_MEDIA_MEGABYTES: Record<MediaKind, number> = { photo: 10, video: 100 };

export function exceedsSizeLimit(kind: MediaKind, byteCount: number): boolean {
  return byteCount > MAX_MEDIA_MEGABYTES[kind] * 1024 * 1024;
}

/** Rounds, because a camera that stops at the limit records a few frames more. */
export function exceedsDurationLimit(durationSec: number): boolean {
  return Math.round(durationSec) > MAX_VIDEO_DURATION_SEC;
}

/** Scales down to the edge limit, keeping the aspect ratio. */
export function fitPhotoDimensions(
  width: number,
  height: number,
): { width: number; height: number } {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
