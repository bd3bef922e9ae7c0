import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import type { FileStore } from '../fileStore';
import { deletePath, ensureDirectory, getByteCount } from './fileSystem';

const { fs } = BlobUtil;

// AppDelegate.swift and the Android manifest exclude the document directory from backups.
const MEDIA_DIRECTORY = `${fs.dirs.DocumentDir}/media`;
const CHUNK_DIRECTORY = `${fs.dirs.CacheDir}/chunks`;
// On Android, react-native-share can share only from the cache directory.
const DOWNLOAD_DIRECTORY = `${fs.dirs.CacheDir}/downloads`;
const CAPTURE_DIRECTORY = `${fs.dirs.CacheDir}/captures`;
const IDLE_TIMEOUT_MS = 60_000;

/** Moves a temporary file into the store and returns its file name. */
export async function moveIntoStore(path: string, extension: string): Promise<string> {
  const fileName = `${createUuid()}.${extension}`;
  await ensureDirectory(MEDIA_DIRECTORY);
  await fs.mv(path, `${MEDIA_DIRECTORY}/${fileName}`);
  return fileName;
}

/** Replaces the previous capture with the PNG at `path`, and returns its URI. */
export async function storeCapture(path: string): Promise<string> {
  // Receiving apps cache previews by URI, so each capture gets a new name.
  const capturePath = `${CAPTURE_DIRECTORY}/threefold-${Date.now()}.png`;
  await deletePath(CAPTURE_DIRECTORY);
  await ensureDirectory(CAPTURE_DIRECTORY);
  await fs.mv(path, capturePath);
  return `file://${capturePath}`;
}

/** Deletes the last capture, and the chunk or download that an interrupted transfer leaves. */
export async function deleteTransferFiles(): Promise<void> {
  await Promise.all([CAPTURE_DIRECTORY, CHUNK_DIRECTORY, DOWNLOAD_DIRECTORY].map(deletePath));
}

export const fileStore: FileStore = {
  getUri: fileName => `file://${MEDIA_DIRECTORY}/${fileName}`,

  deleteFile: fileName => deletePath(`${MEDIA_DIRECTORY}/${fileName}`),

  deleteDownload: () => deletePath(DOWNLOAD_DIRECTORY),

  async listFileNames() {
    await ensureDirectory(MEDIA_DIRECTORY);
    return fs.ls(MEDIA_DIRECTORY);
  },

  async clear() {
    await Promise.all([deletePath(MEDIA_DIRECTORY), deleteTransferFiles()]);
  },

  async uploadChunk({ url, headers, fields, fileName, byteOffset, byteCount, onProgress }) {
    const chunkPath = `${CHUNK_DIRECTORY}/${createUuid()}`;
    const endOffset = byteOffset + byteCount;
    await ensureDirectory(CHUNK_DIRECTORY);
    try {
      await fs.slice(`${MEDIA_DIRECTORY}/${fileName}`, chunkPath, byteOffset, endOffset);
      const response = await BlobUtil.config({ timeout: IDLE_TIMEOUT_MS })
        .fetch('POST', url, headers, [
          ...Object.entries(fields).map(([name, data]) => ({ name, data })),
          { name: 'file', filename: fileName, data: BlobUtil.wrap(chunkPath) },
        ])
        .uploadProgress((sentBytes, totalBytes) => onProgress?.(sentBytes / totalBytes));
      return { status: response.info().status, body: await response.text() };
    } finally {
      await deletePath(chunkPath);
    }
  },

  async download({ url, headers, fileName, onProgress, signal }) {
    const path = `${DOWNLOAD_DIRECTORY}/${fileName}`;
    await deletePath(DOWNLOAD_DIRECTORY);
    await ensureDirectory(DOWNLOAD_DIRECTORY);
    if (signal?.aborted) {
      throw new Error(`the download of fileName=${fileName} was aborted`);
    }
    let isPending = true;
    const task = BlobUtil.config({ path, timeout: IDLE_TIMEOUT_MS })
      .fetch('GET', url, headers)
      .progress(async (reportedBytes, totalBytes) => {
        // Without a Content-Length, the library reports 0 bytes until the end.
        const receivedBytes = reportedBytes || (await getByteCount(path).catch(() => 0));
        if (isPending) {
          onProgress?.(receivedBytes, totalBytes > 0 ? totalBytes : null);
        }
      });
    signal?.addEventListener('abort', () => task.cancel());
    try {
      return { status: (await task).info().status, uri: `file://${path}` };
    } finally {
      isPending = false;
    }
  },
};
