import { Linking } from 'react-native';

import type { ExternalApps, ExternalFile } from '../../src/platform/ExternalApps';
import { FAKE_PDF_HEADER } from '../fakes/createFakePdfRenderer';

/** A page cannot print to a file, so a report is downloaded as the HTML from which a phone renders the PDF. */
async function downloadFile({ uri, fileName }: ExternalFile): Promise<void> {
  const response = await fetch(uri);
  const blob = await response.blob();
  const isFakePdf = (await blob.slice(0, FAKE_PDF_HEADER.length).text()) === FAKE_PDF_HEADER;

  const link = document.createElement('a');
  link.href = URL.createObjectURL(isFakePdf ? blob.slice(FAKE_PDF_HEADER.length) : blob);
  link.download = isFakePdf ? `${fileName}.html` : fileName;
  link.click();
}

export const browserExternalApps: ExternalApps = {
  openUrl: (url) => Linking.openURL(url),
  openNavigation: (destination) =>
    Linking.openURL(`https://www.openstreetmap.org/search?query=${encodeURIComponent(destination)}`),
  openAppSettings: async () => window.alert('A phone opens the system settings of the app here.'),
  openFile: downloadFile,
  shareFile: downloadFile,
};
