import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request as requestPermission, RESULTS } from 'react-native-permissions';

import { MAX_PHOTO_EDGE_PX, MAX_VIDEO_DURATION_SEC } from '../mediaLimits';
import type { PickRequest, PickResult } from '../mediaPicker';
import { createMediaPicker, getMaxCount, prepareSelection } from '../mediaSelection';
import { deletePath } from './fileSystem';
import { JPEG_QUALITY, toSelectedFile } from './prepareAsset';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** The library and Android's camera run in another process, so only the iOS camera needs consent. */
async function launchPicker(request: PickRequest): Promise<ImagePickerResponse> {
  const options: OptionsCommon = {
    mediaType: request.kind,
    maxWidth: MAX_PHOTO_EDGE_PX,
    maxHeight: MAX_PHOTO_EDGE_PX,
    // A quality below 1 makes the picker re-encode HEIC as JPEG even if it does not resize.
    quality: JPEG_QUALITY,
  };
  if (request.source === 'library') {
    return launchImageLibrary({ ...options, selectionLimit: request.maxCount });
  }
  if (Platform.OS === 'ios') {
    // The picker does not check, and shows a black preview if access is denied.
    const status = await requestPermission(PERMISSIONS.IOS.CAMERA);
    if (status !== RESULTS.GRANTED) {
      return { errorCode: status === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'permission' };
    }
  }
  return launchCamera({ ...options, durationLimit: MAX_VIDEO_DURATION_SEC });
}

function toFailureResult(errorCode: ErrorCode, request: PickRequest): PickResult {
  switch (errorCode) {
    case 'permission':
      return { status: 'permissionDenied' };
    case 'camera_unavailable':
      return { status: 'cameraUnavailable' };
    case 'others': {
      // For example, a video that is in iCloud and cannot be downloaded.
      const kind = request.kind === 'photo' ? 'photo' : 'video';
      return { status: 'picked', media: [], rejections: [{ kind, reason: 'unreadable' }] };
    }
  }
}

/** On Android the picker leaves full-size copies, location included, that it does not report. */
async function deleteUnreportedCopies(): Promise<void> {
  const { CacheDir } = BlobUtil.fs.dirs;
  const fileNames = await BlobUtil.fs.ls(CacheDir);
  const copyNames = fileNames.filter(fileName => fileName.startsWith(ANDROID_COPY_PREFIX));
  await Promise.all(copyNames.map(fileName => deletePath(`${CacheDir}/${fileName}`)));
}

async function pickPreparedMedia(request: PickRequest): Promise<PickResult> {
  const { didCancel, errorCode, assets = [] } = await launchPicker(request);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return toFailureResult(errorCode, request);
  }
  // The document picker that older Android versions fall back to ignores `selectionLimit`.
  return prepareSelection(assets.slice(0, getMaxCount(request)).map(toSelectedFile));
}

export const mediaPicker = createMediaPicker(async request => {
  const result = await pickPreparedMedia(request);
  await deleteUnreportedCopies().catch(() => {
    // The picked files are stored and must reach the caller. The next pick deletes the copies.
  });
  return result;
});
