import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { CrashReporter } from '../platform/CrashReporter';
import type { CorePlatform, UiPlatform } from '../platform/Platform';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { appLifecycle } from './appLifecycle';
import { GOOGLE_MAPS_API_KEY } from './buildConfiguration';
import { camera } from './camera';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { crypto } from './crypto';
import { externalApps } from './externalApps';
import { fetch } from './fetch';
import { filePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { haptics } from './haptics';
import { imageProcessor } from './imageProcessor';
import { IosDateTimePicker } from './IosDateTimePicker';
import { locationProvider } from './locationProvider';
import { createMapProvider } from './mapProvider';
import { notifier } from './notifier';
import { pdfRenderer } from './pdfRenderer';
import { secureStore } from './secureStore';
import { createSqliteConnection } from './sqliteConnection';

export function createNativeCorePlatform(crashReporter: CrashReporter): CorePlatform {
  return {
    appLifecycle,
    clock,
    connectivity: createConnectivity(),
    crashReporter,
    crypto,
    fetch,
    fileStore: createFileStore(),
    imageProcessor,
    locale: getLocales()[0].languageTag,
    notifier,
    pdfRenderer,
    secureStore,
    sqliteConnection: createSqliteConnection(),
  };
}

export function createNativeUiPlatform(): UiPlatform {
  return {
    camera,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    externalApps,
    filePicker,
    haptics,
    locationProvider,
    mapProvider: createMapProvider(GOOGLE_MAPS_API_KEY),
  };
}
