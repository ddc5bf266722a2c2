import type { UiPlatform } from '../../src/platform/Platform';
import { createFakeCamera, type FakeCamera } from './createFakeCamera';
import { createFakeExternalApps, type FakeExternalApps } from './createFakeExternalApps';
import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import { createFakeHaptics, type FakeHaptics } from './createFakeHaptics';
import { createFakeLocationProvider, type FakeLocationProvider } from './createFakeLocationProvider';
import { createFakeMapProvider, type FakeMapProvider } from './createFakeMapProvider';
import { FakeDateTimePicker } from './FakeDateTimePicker';

export interface FakeUiPlatform extends UiPlatform {
  camera: FakeCamera;
  externalApps: FakeExternalApps;
  filePicker: FakeFilePicker;
  haptics: FakeHaptics;
  locationProvider: FakeLocationProvider;
  mapProvider: FakeMapProvider;
}

export function createFakeUiPlatform(): FakeUiPlatform {
  return {
    camera: createFakeCamera(),
    DateTimePicker: FakeDateTimePicker,
    externalApps: createFakeExternalApps(),
    filePicker: createFakeFilePicker(),
    haptics: createFakeHaptics(),
    locationProvider: createFakeLocationProvider(),
    mapProvider: createFakeMapProvider(),
  };
}
