/** Hands over to other apps. Each method rejects when no app can handle the request. */
export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  /** Starts navigation to `destination`: a postal address, or `latitude,longitude`. */
  openNavigation(destination: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the share sheet, with which the user can also view the file. Recipients see `fileName`. */
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
}
