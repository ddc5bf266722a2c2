import { sumBy } from 'es-toolkit';

import type { FileStore } from '../../src/platform/FileStore';

export interface FakeFileStore extends FileStore {
  /** File contents by relative path. */
  files: Map<string, Uint8Array>;
  /** While `true`, `writeFile` rejects. */
  isDiskFull: boolean;
  /** The prefix of every URI. Change it to move the documents directory, as an iOS update does. */
  directoryUri: string;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Uint8Array>();

  const fileStore: FakeFileStore = {
    files,
    isDiskFull: false,
    directoryUri: 'file:///documents',
    async writeFile(path, bytes) {
      if (fileStore.isDiskFull) throw new Error(`ENOSPC: no space left on device, path ${path}`);
      files.set(path, bytes);
    },
    async readFile(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`ENOENT: no such file, path ${path}`);
      return bytes;
    },
    hasFile: async (path) => files.has(path),
    async deletePath(path) {
      for (const filePath of files.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) files.delete(filePath);
      }
    },
    deleteAllFiles: async () => files.clear(),
    getUri: (path) => `${fileStore.directoryUri}/${path}`,
    getTotalByteCount: async () => sumBy([...files.values()], (bytes) => bytes.length),
  };
  return fileStore;
}
