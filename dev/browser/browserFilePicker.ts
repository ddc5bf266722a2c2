import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../../src/platform/FilePicker';

export const browserFilePicker: FilePicker = {
  async pickImages(maxCount) {
    const { assets } = await getDocumentAsync({ type: 'image/*', multiple: maxCount > 1 });
    return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
  },
  async pickFile() {
    const { assets } = await getDocumentAsync();
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      fileName: file.name,
      mimeType: file.type || 'application/octet-stream',
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
