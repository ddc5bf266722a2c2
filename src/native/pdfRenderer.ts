import { printToFileAsync } from 'expo-print';

import type { PdfRenderer } from '../platform/PdfRenderer';
import { consumeTemporaryFile } from './temporaryFiles';

/** In points. Only iOS applies `margins`. Android takes them from the `@page` rule of the HTML. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    return consumeTemporaryFile(uri);
  },
};
