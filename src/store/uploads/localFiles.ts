import type { LocalMedia } from '../../platform/mediaPicker';
import type { AppThunk } from '../types';
import { uploadsReset } from './uploadsSlice';

export function listFileNames(media: LocalMedia): string[] {
  return media.kind === 'video' ? [media.fileName, media.poster.fileName] : [media.fileName];
}

/** Deletes picked media from the device, once it is attached on the server or discarded. */
export function deleteLocalMedia(media: LocalMedia): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const fileNames = listFileNames(media);
    dispatch(uploadsReset(fileNames));
    await Promise.all(fileNames.map(fileName => services.files.deleteFile(fileName)));
  };
}

/**
 * Deletes the files that no account's stored state names. A screen may hold a picked file that is
 * not stored yet, so this runs only at start and after sign-out.
 */
export function deleteUnreferencedFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { persistor, services: { files } }) => {
    const accounts = await persistor.readAllAccountSlices();
    // An upload record describes a file, but does not keep it in use.
    const storedJson = JSON.stringify(accounts.map(slices => ({ ...slices, uploads: undefined })));
    const fileNames = await files.listFileNames();
    const unreferencedNames = fileNames.filter(fileName => !storedJson.includes(fileName));

    if (unreferencedNames.length === fileNames.length) {
      // This also removes a downloaded export.
      await files.clear();
    } else {
      await Promise.all(unreferencedNames.map(fileName => files.deleteFile(fileName)));
    }
  };
}
