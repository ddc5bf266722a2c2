import type { ExternalApps, ExternalFile } from '../../src/platform/ExternalApps';

export interface FakeExternalApps extends ExternalApps {
  openedUrls: string[];
  navigationDestinations: string[];
  hasOpenedAppSettings: boolean;
  openedFiles: ExternalFile[];
  sharedFiles: ExternalFile[];
}

export function createFakeExternalApps(): FakeExternalApps {
  const externalApps: FakeExternalApps = {
    openedUrls: [],
    navigationDestinations: [],
    hasOpenedAppSettings: false,
    openedFiles: [],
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
    async openFile(file) {
      externalApps.openedFiles.push(file);
    },
    async shareFile(file) {
      externalApps.sharedFiles.push(file);
    },
  };
  return externalApps;
}
