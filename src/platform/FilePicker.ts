export interface PickedFile {
  fileName: string;
  mimeType: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Opens the system photo picker. Returns the URIs of temporary images, or none when the user cancels. */
  pickImages(maxCount: number): Promise<string[]>;
  /** Returns `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
