import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { ExternalApps, ExternalFile } from '../platform/ExternalApps';
import { sanitizeFileName } from './sanitizeFileName';
import { SHARE_DIRECTORY_NAME } from './temporaryFiles';

// Android offers every installed navigation app for a geo: URL.
const NAVIGATION_URL_PREFIX = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Other apps show the name on disk. The copy stays, because Android returns before the other app has read it. */
async function createNamedCopy({ uri, fileName }: ExternalFile): Promise<File> {
  const shareDirectory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  shareDirectory.create({ idempotent: true });
  const namedCopy = new File(shareDirectory, sanitizeFileName(fileName));
  await new File(uri).copy(namedCopy, { overwrite: true });
  return namedCopy;
}

async function shareFile(file: ExternalFile): Promise<void> {
  const { uri } = await createNamedCopy(file);
  await shareAsync(uri, { mimeType: file.mimeType });
}

async function openAndroidViewer(file: ExternalFile): Promise<void> {
  const { contentUri } = await createNamedCopy(file);
  await startActivityAsync('android.intent.action.VIEW', {
    data: contentUri,
    type: file.mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const externalApps: ExternalApps = {
  openUrl: (url) => Linking.openURL(url),
  openNavigation: (destination) => Linking.openURL(NAVIGATION_URL_PREFIX + encodeURIComponent(destination)),
  openAppSettings: () => Linking.openSettings(),
  // The share sheet lists viewers on iOS, but not on Android.
  openFile: Platform.OS === 'ios' ? shareFile : openAndroidViewer,
  shareFile,
};
