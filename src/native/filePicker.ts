import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FilePicker } from '../platform/FilePicker';

export const filePicker: FilePicker = {
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // The picker of older Android versions ignores selectionLimit.
    return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
  },
  async pickFile() {
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      byteCount: file.size,
      readBytes: () => file.bytes(),
    };
  },
};
