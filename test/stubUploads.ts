import type { ChunkUploadRequest } from '../src/platform/fileStore';
import type { Media, MediaKind } from '../src/services/api/generated';
import { buildMedia } from './builders';
import type { FakeFileStore } from './fakes/FakeFileStore';
import { buildProblem } from './stubApi';

/** Answers the device's chunk uploads as `POST /media` does. */
export function stubUploads(files: FakeFileStore) {
  const mediaByClientId = new Map<string, Media>();

  async function receiveChunk({ fields, byteOffset, byteCount }: ChunkUploadRequest) {
    const media =
      mediaByClientId.get(fields.clientId) ??
      buildMedia({ kind: fields.kind as MediaKind, status: 'uploading', receivedBytes: 0 });
    if (media.status === 'uploading') {
      const { receivedBytes } = media;
      if (byteOffset !== receivedBytes) {
        const { problem } = buildProblem(409, 'offset_mismatch', { receivedBytes });
        return { status: 409, body: JSON.stringify(problem) };
      }
      media.receivedBytes += byteCount;
      media.status = media.receivedBytes === Number(fields.totalBytes) ? 'ready' : 'uploading';
      mediaByClientId.set(fields.clientId, media);
    }
    return { status: 200, body: JSON.stringify(media) };
  }

  function listChunks() {
    return files.uploadChunk.mock.calls.map(([request]) => request);
  }

  files.uploadChunk.mockImplementation(receiveChunk);
  return { mediaByClientId, receiveChunk, listChunks };
}
