import type { FilePicker, PickedFile } from '../../src/platform/FilePicker';

/** By default the user cancels both pickers. */
export interface FakeFilePicker extends FilePicker {
  imageUris: string[];
  file: PickedFile | null;
}

export function createFakeFilePicker(): FakeFilePicker {
  const filePicker: FakeFilePicker = {
    imageUris: [],
    file: null,
    pickImages: async (maxCount) => filePicker.imageUris.slice(0, maxCount),
    pickFile: async () => filePicker.file,
  };
  return filePicker;
}
