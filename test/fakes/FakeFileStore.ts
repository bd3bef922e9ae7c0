import { randomUUID } from 'node:crypto';

import type { FileStore } from '../../src/platform/fileStore';
import type { LocalPhoto, LocalVideo } from '../../src/platform/mediaPicker';
import { createMock } from './createMock';

export class FakeFileStore implements FileStore {
  readonly fileNames = new Set<string>();

  /** Fails like an unreachable server until a test gives it responses. */
  readonly uploadChunk = createMock<FileStore['uploadChunk']>(async ({ url }) => {
    throw new Error(`no response is set for the upload to url=${url}`);
  });

  readonly download = createMock<FileStore['download']>(async ({ fileName }) => ({
    status: 200,
    uri: `file:///downloads/${fileName}`,
  }));

  readonly deleteDownload = createMock<FileStore['deleteDownload']>(async () => {});

  /** Stores a photo as the picker does. */
  addPhoto(overrides: Partial<LocalPhoto> = {}): LocalPhoto {
    const fileName = overrides.fileName ?? `${randomUUID()}.jpg`;
    this.fileNames.add(fileName);
    return { kind: 'photo', fileName, byteCount: 400_000, width: 2048, height: 1536, ...overrides };
  }

  /** Stores a video and its poster as the picker does. */
  addVideo(overrides: Partial<LocalVideo> = {}): LocalVideo {
    const fileName = overrides.fileName ?? `${randomUUID()}.mp4`;
    const dimensions = { width: 1280, height: 720 };
    this.fileNames.add(fileName);
    return {
      kind: 'video',
      fileName,
      byteCount: 5_000_000,
      durationSec: 12,
      poster: overrides.poster ?? this.addPhoto(dimensions),
      ...dimensions,
      ...overrides,
    };
  }

  getUri(fileName: string) {
    return `file:///media/${fileName}`;
  }

  async listFileNames() {
    return [...this.fileNames];
  }

  async deleteFile(fileName: string) {
    this.fileNames.delete(fileName);
  }

  async clear() {
    this.fileNames.clear();
  }
}
