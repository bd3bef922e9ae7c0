import type { FileStore } from '../../src/platform/fileStore';
import type { StoredFile } from '../../src/platform/mediaPicker';
import { fetchIfOnline } from './browserNetwork';

const CACHE_NAME = 'stored-files';
// The Cache API needs an HTTP URL as its key. Nothing requests this one.
const URI_PREFIX = 'https://stored-files.invalid/';

export function isStoredFileUri(uri: string): boolean {
  return uri.startsWith(URI_PREFIX);
}

export async function readStoredFile(uri: string): Promise<Blob> {
  const response = await caches.match(uri, { cacheName: CACHE_NAME });
  if (!response) {
    throw new Error(`no stored file at uri=${uri}`);
  }
  return response.blob();
}

export async function storeFile(blob: Blob, extension: string): Promise<StoredFile> {
  const fileName = `${crypto.randomUUID()}.${extension}`;
  const cache = await caches.open(CACHE_NAME);
  await cache.put(URI_PREFIX + fileName, new Response(blob));
  return { fileName, byteCount: blob.size };
}

let downloadUrl = '';

export const browserFileStore: FileStore = {
  getUri: fileName => URI_PREFIX + fileName,

  async listFileNames() {
    const cache = await caches.open(CACHE_NAME);
    const requests = await cache.keys();
    return requests.map(request => request.url.slice(URI_PREFIX.length));
  },

  async deleteFile(fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(URI_PREFIX + fileName);
  },

  async clear() {
    await caches.delete(CACHE_NAME);
  },

  async uploadChunk({ url, headers, fields, fileName, byteOffset, byteCount, onProgress }) {
    const file = await readStoredFile(URI_PREFIX + fileName);
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', file.slice(byteOffset, byteOffset + byteCount), fileName);
    const response = await fetchIfOnline(url, { method: 'POST', headers, body });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  },

  async download({ url, headers, fileName, onProgress, signal }) {
    const response = await fetchIfOnline(url, { headers, signal });
    const totalBytes = Number(response.headers.get('Content-Length')) || null;
    let receivedBytes = 0;
    const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress?.(receivedBytes, totalBytes);
        controller.enqueue(chunk);
      },
    });
    const blob = await new Response(response.body?.pipeThrough(byteCounter)).blob();
    downloadUrl = URL.createObjectURL(blob);
    // The fragment carries the name to the share sheet's stand-in.
    return { status: response.status, uri: `${downloadUrl}#${fileName}` };
  },

  deleteDownload: async () => URL.revokeObjectURL(downloadUrl),
};
