import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore } from '../platform/FileStore';
import { deleteIfPresent, deleteTemporaryFiles } from './temporaryFiles';

export function createFileStore(): FileStore {
  const rootDirectory = new Directory(Paths.document, 'files');

  return {
    async writeFile(path, bytes) {
      // File.write is not atomic, so the content gets its final name only once it is complete.
      const partialFile = new File(rootDirectory, `${path}.partial`);
      partialFile.create({ intermediates: true, overwrite: true });
      try {
        partialFile.write(bytes);
        // Android makes one FileChannel.write call, which a nearly full disk cuts short without an error.
        if (partialFile.size !== bytes.length) {
          throw new Error(`ENOSPC: wrote ${partialFile.size} of ${bytes.length} bytes to path ${path}`);
        }
      } catch (error) {
        deleteIfPresent(partialFile);
        throw error;
      }
      partialFile.moveSync(new File(rootDirectory, path), { overwrite: true });
    },
    readFile: async (path) => new File(rootDirectory, path).bytes(),
    hasFile: async (path) => new File(rootDirectory, path).exists,
    async deletePath(path) {
      deleteIfPresent(new File(rootDirectory, path));
      deleteIfPresent(new Directory(rootDirectory, path));
    },
    async deleteAllFiles() {
      deleteIfPresent(rootDirectory);
      deleteTemporaryFiles();
      await Image.clearDiskCache();
    },
    getUri: (path) => Paths.join(rootDirectory, path),
    getTotalByteCount: async () => (rootDirectory.exists ? (rootDirectory.size ?? 0) : 0),
  };
}
