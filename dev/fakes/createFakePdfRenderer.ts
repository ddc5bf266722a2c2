import type { PdfRenderer } from '../../src/platform/PdfRenderer';

export const FAKE_PDF_HEADER = '%PDF-1.4\n% fake\n';

export interface FakePdfRenderer extends PdfRenderer {
  htmlDocuments: string[];
}

/** Each result is `FAKE_PDF_HEADER` followed by the HTML, so a test can read a report's text wherever it arrives. */
export function createFakePdfRenderer(): FakePdfRenderer {
  const htmlDocuments: string[] = [];

  return {
    htmlDocuments,
    async renderPdf(html) {
      htmlDocuments.push(html);
      return new TextEncoder().encode(FAKE_PDF_HEADER + html);
    },
  };
}
