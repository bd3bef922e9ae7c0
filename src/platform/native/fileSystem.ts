import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

/** The libraries return `file:///path`, `file:/path` or `/path`, depending on the platform. */
export function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/+/, '/'));
}

/** `mkdir` rejects if the directory exists. */
export async function ensureDirectory(path: string): Promise<void> {
  await fs.mkdir(path).catch(async (error: unknown) => {
    if (!(await fs.exists(path))) {
      throw error;
    }
  });
}

/** On Android, `unlink` rejects if the path is absent. */
export async function deletePath(path: string): Promise<void> {
  await fs.unlink(path).catch(async (error: unknown) => {
    if (await fs.exists(path)) {
      throw error;
    }
  });
}

export async function getByteCount(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}
