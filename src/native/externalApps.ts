import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { ExternalApps } from '../platform/ExternalApps';
import { sanitizeFileName } from './sanitizeFileName';
import { SHARE_DIRECTORY_NAME } from './temporaryFiles';

// Android offers every installed navigation app for a geo: URL.
const NAVIGATION_URL_PREFIX = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

export const externalApps: ExternalApps = {
  openUrl: (url) => Linking.openURL(url),
  openNavigation: (destination) => Linking.openURL(NAVIGATION_URL_PREFIX + encodeURIComponent(destination)),
  openAppSettings: () => Linking.openSettings(),
  async shareFile({ uri, fileName, mimeType }) {
    // The share sheet shows the name on disk. The copy stays, because Android resolves before the recipient reads it.
    const shareDirectory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
    shareDirectory.create({ idempotent: true });
    const namedCopy = new File(shareDirectory, sanitizeFileName(fileName));
    await new File(uri).copy(namedCopy, { overwrite: true });
    await shareAsync(namedCopy.uri, { mimeType });
  },
};
