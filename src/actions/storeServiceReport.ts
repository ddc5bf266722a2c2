import { fromByteArray } from 'base64-js';

import { limitLongEdge } from '../domain/drawing/size';
import { formatFileTimestamp } from '../domain/formatFileTimestamp';
import { isBitmapType } from '../domain/photo';
import { listReportFiles, type TaskReport } from '../domain/report/createTaskReport';
import { renderDocumentStart, renderTaskReport, type InlineFiles } from '../domain/report/renderReportHtml';
import { getFilePath, type StoredFile } from '../domain/storedFile';
import type { TaskId } from '../domain/task';
import type { ActionContext } from './ActionContext';
import { storeTaskFile } from './storeTaskFile';

/** The print engine holds every image in memory. Further images appear by their file name. */
const MAX_REPORT_IMAGE_COUNT = 60;
const REPORT_IMAGE_EDGE = 640;
const REPORT_IMAGE_QUALITY = 0.6;
/** A smaller image, such as a signature, is inlined as it is: JPEG would turn its transparent pixels black. */
const MAX_UNCHANGED_IMAGE_BYTES = 100_000;

/** Renders `report` as a PDF and writes it into the task's directory. */
export async function storeServiceReport(
  context: ActionContext,
  taskId: TaskId,
  report: TaskReport,
): Promise<StoredFile> {
  const images = listReportFiles(report).filter((file) => isBitmapType(file.mimeType));
  const inlineFiles: InlineFiles = new Map();
  for (const image of images.slice(0, MAX_REPORT_IMAGE_COUNT)) {
    // An image that is damaged or not downloaded yet must not keep the customer from signing.
    const bytes = await readReducedImage(context, taskId, image).catch(() => null);
    if (bytes) inlineFiles.set(image.checksum, fromByteArray(bytes));
  }

  const html = renderDocumentStart(report.title, context.locale) + renderTaskReport(report, inlineFiles);
  return storeTaskFile(context, taskId, {
    bytes: await context.pdfRenderer.renderPdf(html),
    fileName: `${report.title} ${formatFileTimestamp(context.clock.getTime())}.pdf`,
    mimeType: 'application/pdf',
  });
}

async function readReducedImage(
  { fileStore, imageProcessor }: ActionContext,
  taskId: TaskId,
  image: StoredFile,
): Promise<Uint8Array> {
  const path = getFilePath(taskId, image);
  if (image.byteCount <= MAX_UNCHANGED_IMAGE_BYTES) return fileStore.readFile(path);
  return imageProcessor.encodeJpeg(fileStore.getUri(path), {
    getTargetSize: (size) => limitLongEdge(size, REPORT_IMAGE_EDGE),
    quality: REPORT_IMAGE_QUALITY,
  });
}
