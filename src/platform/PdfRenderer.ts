export interface PdfRenderer {
  /** `html` must inline its images: iOS loads no local file while it prints. */
  renderPdf(html: string): Promise<Uint8Array>;
}
