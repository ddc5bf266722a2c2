import { CameraView, type BarcodeType } from 'expo-camera';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeScannerProps, Camera } from '../platform/Camera';

const BARCODE_TYPES: BarcodeType[] = [
  'code128',
  'code39',
  'code93',
  'datamatrix',
  'ean13',
  'ean8',
  'itf14',
  'qr',
  'upc_a',
  'upc_e',
];

function BarcodeScanner({ isTorchOn, onScan }: BarcodeScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      // On Android `data` is a display value that can lack the GS1 separators. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
    />
  );
}

export const camera: Camera = {
  BarcodeScanner,
  async getPermission() {
    // Android reports an expired one-time grant as denied, although it would show the prompt again.
    const { granted, canAskAgain } = await getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  async takePhoto() {
    const { assets } = await launchCameraAsync();
    return assets?.[0]?.uri ?? null;
  },
  async recoverPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
