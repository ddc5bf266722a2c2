import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { BarcodeScannerProps, Camera } from '../../src/platform/Camera';
import { drawSamplePhoto } from './drawSamplePhoto';
import { previewParameters } from './previewParameters';

function BarcodeScanner({ isTorchOn, onScan }: BarcodeScannerProps): ReactElement {
  const [text, setText] = useState('');

  function submitText(): void {
    onScan(text);
    setText('');
  }

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? '#5A5648' : '#1B1B1B' }]}>
      <TextInput
        aria-label="Simulated barcode"
        placeholder="No camera here: type a barcode, press Enter"
        placeholderTextColor="#CCCCCC"
        style={styles.input}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </View>
  );
}

const permission = previewParameters.isCameraDenied ? 'denied' : 'granted';

export const browserCamera: Camera = {
  BarcodeScanner,
  getPermission: async () => permission,
  requestPermission: async () => permission,
  takePhoto: drawSamplePhoto,
  recoverPendingPhoto: async () => null,
};

const styles = StyleSheet.create({
  input: { minHeight: 48, color: 'white', backgroundColor: 'black', textAlign: 'center' },
});
