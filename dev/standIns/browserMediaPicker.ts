import {
  exceedsDurationLimit,
  exceedsSizeLimit,
  fitPhotoDimensions,
} from '../../src/platform/mediaLimits';
import type { LocalPhoto, PickRequest } from '../../src/platform/mediaPicker';
import {
  createMediaPicker,
  getMaxCount,
  prepareSelection,
  type PreparedMedia,
  type SelectedFile,
} from '../../src/platform/mediaSelection';
import { storeFile } from './browserFileStore';
import { isSwitchOn } from './previewSwitches';

const ACCEPTED_TYPES = { photo: 'image/*', video: 'video/*', mixed: 'image/*,video/*' };

/** Playwright answers it through the page's `filechooser` event. */
function chooseFiles(request: PickRequest): Promise<File[]> {
  const maxCount = getMaxCount(request);
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[request.kind];
  input.multiple = maxCount > 1;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

async function storeAsJpeg(source: Blob | HTMLVideoElement): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = fitPhotoDimensions(bitmap.width, bitmap.height);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return { kind: 'photo', width, height, ...(await storeFile(jpeg, 'jpg')) };
}

/** A browser has no video compressor, so the file is stored as it is. */
async function prepareVideo(file: File): Promise<PreparedMedia> {
  if (exceedsSizeLimit('video', file.size)) {
    return 'tooLarge';
  }
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = reject;
    video.src = URL.createObjectURL(file);
    // Seeking makes the element decode a frame for the poster.
    video.currentTime = 0.01;
  });
  if (exceedsDurationLimit(video.duration)) {
    return 'tooLong';
  }
  return {
    kind: 'video',
    width: video.videoWidth,
    height: video.videoHeight,
    durationSec: Math.round(video.duration),
    poster: await storeAsJpeg(video),
    ...(await storeFile(file, 'mp4')),
  };
}

function toSelectedFile(file: File): SelectedFile {
  return file.type.startsWith('video/')
    ? { kind: 'video', prepare: () => prepareVideo(file) }
    : { kind: 'photo', prepare: () => storeAsJpeg(file) };
}

export const browserMediaPicker = createMediaPicker(async request => {
  if (isSwitchOn('mediaDenied')) {
    return { status: 'permissionDenied' };
  }
  const files = await chooseFiles(request);
  return files.length === 0 ? { status: 'cancelled' } : prepareSelection(files.map(toSelectedFile));
});
