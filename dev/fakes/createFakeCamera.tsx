import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { BarcodeScannerProps, Camera, PermissionStatus } from '../../src/platform/Camera';

export interface FakeCamera extends Camera {
  permission: PermissionStatus;
  /** The user's answer to the system prompt, which appears while `permission` is undetermined. */
  promptResult: 'granted' | 'denied';
  /** While `true`, the user closes the camera without a photo. */
  cancelsPhoto: boolean;
  /** The next result of `recoverPendingPhoto`. */
  pendingPhotoUri: string | null;
  /** Delivers one frame that shows `text` to the mounted scanner. */
  scanBarcode(text: string): void;
  isTorchOn(): boolean;
}

export function createFakeCamera(): FakeCamera {
  let mountedScanner: BarcodeScannerProps | null = null;
  let photoCount = 0;

  function BarcodeScanner(props: BarcodeScannerProps): ReactElement {
    useEffect(() => {
      mountedScanner = props;
      return () => {
        mountedScanner = null;
      };
    }, [props]);
    return <View testID="barcode-scanner" />;
  }

  const camera: FakeCamera = {
    permission: 'undetermined',
    promptResult: 'granted',
    cancelsPhoto: false,
    pendingPhotoUri: null,
    BarcodeScanner,
    getPermission: async () => camera.permission,
    async requestPermission() {
      if (camera.permission === 'undetermined') camera.permission = camera.promptResult;
      return camera.permission;
    },
    async takePhoto() {
      if (camera.permission !== 'granted') throw new Error(`takePhoto called with permission ${camera.permission}`);
      if (camera.cancelsPhoto) return null;
      photoCount += 1;
      return `file:///cache/photo-${photoCount}.jpg`;
    },
    async recoverPendingPhoto() {
      const uri = camera.pendingPhotoUri;
      camera.pendingPhotoUri = null;
      return uri;
    },
    scanBarcode(text) {
      if (!mountedScanner) throw new Error(`scanBarcode called with text ${text} while no BarcodeScanner is mounted`);
      mountedScanner.onScan(text);
    },
    isTorchOn: () => mountedScanner?.isTorchOn ?? false,
  };
  return camera;
}
