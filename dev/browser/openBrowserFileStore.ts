import { sumBy } from 'es-toolkit';

import type { FileStore } from '../../src/platform/FileStore';

/** Stores files in the Cache API, so that they survive a reload. `getUri` is synchronous, so all are indexed first. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open('files');
  const files = new Map<string, { blob: Blob; uri: string }>();

  function indexFile(path: string, blob: Blob): void {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function deleteFiles(paths: string[]): Promise<void> {
    for (const path of paths) {
      await cache.delete(getCacheKey(path));
      files.delete(path);
    }
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) indexFile(decodeURIComponent(new URL(request.url).pathname.slice(1)), await response.blob());
  }

  return {
    async writeFile(path, bytes) {
      const blob = new Blob([bytes.slice()]);
      await cache.put(getCacheKey(path), new Response(blob));
      indexFile(path, blob);
    },
    async readFile(path) {
      const file = files.get(path);
      if (!file) throw new Error(`ENOENT: no such file, path ${path}`);
      return new Uint8Array(await file.blob.arrayBuffer());
    },
    hasFile: async (path) => files.has(path),
    deletePath: (path) => deleteFiles([...files.keys()].filter((filePath) => `${filePath}/`.startsWith(`${path}/`))),
    deleteAllFiles: () => deleteFiles([...files.keys()]),
    getUri: (path) => files.get(path)?.uri ?? 'data:,',
    getTotalByteCount: async () => sumBy([...files.values()], ({ blob }) => blob.size),
  };
}

function getCacheKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}
