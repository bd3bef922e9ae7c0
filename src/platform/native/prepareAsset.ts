import { createVideoThumbnail, Image, Video } from 'react-native-compressor';
import type { Asset } from 'react-native-image-picker';

import { exceedsDurationLimit, exceedsSizeLimit, fitPhotoDimensions } from '../mediaLimits';
import type { LocalPhoto, MediaKind, StoredFile } from '../mediaPicker';
import type { PreparedMedia, SelectedFile } from '../mediaSelection';
import { moveIntoStore } from './fileStore';
import { deletePath, getByteCount, toPath } from './fileSystem';

export const JPEG_QUALITY = 0.8;
const MAX_VIDEO_EDGE_PX = 1280;
// The server and the image loaders detect the format from the bytes. AVPlayer needs an extension.
const EXTENSIONS: Record<MediaKind, string> = { photo: 'jpg', video: 'mp4' };

async function storeWithinLimit(uri: string, kind: MediaKind): Promise<StoredFile | null> {
  const path = toPath(uri);
  const byteCount = await getByteCount(path);
  if (exceedsSizeLimit(kind, byteCount)) {
    await deletePath(path);
    return null;
  }
  return { fileName: await moveIntoStore(path, EXTENSIONS[kind]), byteCount };
}

async function storePhoto(uri: string, width: number, height: number): Promise<LocalPhoto | null> {
  const file = await storeWithinLimit(uri, 'photo');
  return file && { kind: 'photo', width, height, ...file };
}

/** The picker has resized the photo and made it a JPEG, unless it is a PNG or, on iOS, a GIF. */
async function preparePhoto(uri: string, asset: Asset): Promise<PreparedMedia> {
  // Android reports -1 for a file that it cannot decode, and iOS 0.
  if (!asset.width || !asset.height || asset.width < 0) {
    return 'unreadable';
  }
  const { width, height } = fitPhotoDimensions(asset.width, asset.height);
  // Converting blackens transparent areas on Android, so a file within the limits is left as it is.
  const isWithinLimits = width === asset.width && !exceedsSizeLimit('photo', asset.fileSize ?? 0);
  const preparedUri = isWithinLimits
    ? uri
    : await Image.compress(uri, {
        compressionMethod: 'manual',
        maxWidth: width,
        maxHeight: height,
        output: 'jpg',
        quality: JPEG_QUALITY,
      });
  return (await storePhoto(preparedUri, width, height)) ?? 'tooLarge';
}

async function prepareVideo(uri: string, { duration = 0 }: Asset): Promise<PreparedMedia> {
  if (exceedsDurationLimit(duration)) {
    return 'tooLong';
  }
  // A recording has no other copy, and the server accepts it as it is, so a failure keeps it.
  const preparedUri = await Video.compress(uri, { maxSize: MAX_VIDEO_EDGE_PX }).catch(() => uri);
  // The frame is upright, whereas on iOS the picker's dimensions ignore the video's rotation.
  const { path: frameUri, width, height } = await createVideoThumbnail(preparedUri);
  const file = await storeWithinLimit(preparedUri, 'video');
  const poster = file && (await storePhoto(frameUri, width, height));
  if (!poster) {
    await deletePath(toPath(frameUri));
    return 'tooLarge';
  }
  return { kind: 'video', width, height, durationSec: Math.round(duration), poster, ...file };
}

export function toSelectedFile(asset: Asset): SelectedFile {
  const { uri = '', type } = asset;
  const kind = type?.startsWith('video/') ? 'video' : 'photo';
  const prepareFile = kind === 'video' ? prepareVideo : preparePhoto;
  return { kind, prepare: () => prepareFile(uri, asset).finally(() => deletePath(toPath(uri))) };
}
