import type { ComponentType } from 'react';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface BarcodeScannerProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a code, with its raw text, GS1 separators included. */
  onScan: (text: string) => void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the system camera. Returns the URI of a temporary image, or `null` when the user cancels. */
  takePhoto(): Promise<string | null>;
  /** Returns, once, the photo that was taken while Android had ended the app's process. */
  recoverPendingPhoto(): Promise<string | null>;
  /** A live preview that fills its parent. Mount it only with the permission granted. */
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
}
