export interface ExternalFile {
  uri: string;
  /** The name that the other app shows. */
  fileName: string;
  mimeType: string;
}

/** Hands over to other apps. Each method rejects when no app can handle the request. */
export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  /** Starts navigation to `destination`: a postal address, or `latitude,longitude`. */
  openNavigation(destination: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Shows a copy of `file` in a viewer. */
  openFile(file: ExternalFile): Promise<void>;
  /** Opens the share sheet with a copy of `file`. The caller may delete the original once this resolves. */
  shareFile(file: ExternalFile): Promise<void>;
}
