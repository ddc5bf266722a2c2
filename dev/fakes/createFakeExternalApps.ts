import type { ExternalApps } from '../../src/platform/ExternalApps';

export interface FakeExternalApps extends ExternalApps {
  openedUrls: string[];
  navigationDestinations: string[];
  hasOpenedAppSettings: boolean;
  sharedFiles: Parameters<ExternalApps['shareFile']>[0][];
}

export function createFakeExternalApps(): FakeExternalApps {
  const externalApps: FakeExternalApps = {
    openedUrls: [],
    navigationDestinations: [],
    hasOpenedAppSettings: false,
    sharedFiles: [],
    async openUrl(url) {
      externalApps.openedUrls.push(url);
    },
    async openNavigation(destination) {
      externalApps.navigationDestinations.push(destination);
    },
    async openAppSettings() {
      externalApps.hasOpenedAppSettings = true;
    },
    async shareFile(file) {
      externalApps.sharedFiles.push(file);
    },
  };
  return externalApps;
}
