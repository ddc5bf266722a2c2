import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import type { ComponentType } from 'react';

import { createServices } from '../../src/createServices';
import { APP_VERSION } from '../../src/native/buildConfiguration';
import { TECHNICIAN_CREDENTIALS } from '../odoo-server/accounts';
import { applyFontScale } from './applyFontScale';
import { createBrowserCorePlatform, createBrowserUiPlatform } from './createBrowserPlatform';
import { previewParameters } from './previewParameters';

export async function createBrowserApp(): Promise<ComponentType> {
  // Skia reads its WebAssembly module when it is imported, so the screens load after it.
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
  const { createApp } = await import('../../src/createApp');

  applyFontScale(previewParameters.fontScale);
  return createApp({
    servicesPromise: createServices(await createBrowserCorePlatform()),
    uiPlatform: createBrowserUiPlatform(),
    demoCredentials: TECHNICIAN_CREDENTIALS,
    appVersion: APP_VERSION,
  });
}
