import { basename, dirname } from 'node:path';

/** File contents by path. */
export const files = new Map<string, Buffer>();
const directories = new Set<string>();

function readFile(path: string) {
  const content = files.get(path);
  if (!content) {
    throw new Error(`No such file '${path}'`);
  }
  return content;
}

function writeFile(path: string, content: Buffer) {
  if (!directories.has(dirname(path))) {
    throw new Error(`The directory of '${path}' does not exist`);
  }
  files.set(path, content);
}

function hasPath(path: string) {
  return files.has(path) || directories.has(path);
}

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

/** react-native-blob-util in memory. It fails wherever the stricter platform, Android, fails. */
export const fakeBlobUtil = {
  config: jest.fn(),
  wrap: (path: string) => `wrapped:${path}`,
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async (path: string) => hasPath(path),
    stat: async (path: string) => ({ size: readFile(path).length }),

    async ls(directory: string) {
      return [...files.keys()]
        .filter(path => dirname(path) === directory)
        .map(path => basename(path));
    },

    async mkdir(path: string) {
      if (hasPath(path)) {
        throw new Error(`'${path}' already exists`);
      }
      directories.add(path);
    },

    async mv(sourcePath: string, destinationPath: string) {
      writeFile(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    },

    async slice(sourcePath: string, destinationPath: string, start: number, end: number) {
      writeFile(destinationPath, readFile(sourcePath).subarray(start, end));
    },

    async unlink(deletedPath: string) {
      if (!hasPath(deletedPath)) {
        throw new Error(`Failed to delete '${deletedPath}'`);
      }
      directories.delete(deletedPath);
      for (const path of files.keys()) {
        if (path === deletedPath || dirname(path) === deletedPath) {
          files.delete(path);
        }
      }
    },
  },
};
