import { escapeUTF8 } from 'entities';

import { isBitmapType } from '../photo';
import type { StoredFile } from '../storedFile';
import type { ReportPhoto, ReportSignature, TaskReport } from './createTaskReport';
import { REPORT_STYLES } from './reportStyles';
import type { SummaryLine } from './workSummary';

/** The base64 content of files, by checksum. A file that is absent is shown by its name. */
export type InlineFiles = Map<string, string>;

/** Returns the start of a self-contained document. Append `renderTaskReport` for each task: end tags are optional. */
export function renderDocumentStart(title: string, locale: string): string {
  return `<!doctype html><html lang="${escapeUTF8(locale)}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeUTF8(title)}</title><style>${REPORT_STYLES}</style></head><body>`;
}

export function renderTaskReport(report: TaskReport, files: InlineFiles): string {
  const { title, summary, photoTitle, photos, signature } = report;
  return [
    `<article><header><p>${escapeUTF8(title)}</p><h1>${escapeUTF8(summary.taskName)}</h1></header>`,
    renderLines(summary.headerLines, files),
    ...summary.sections.map((section) => renderHeading(section.title) + renderLines(section.lines, files)),
    signature ? renderSignature(signature, files) : '',
    photos.length > 0 ? renderHeading(photoTitle) : '',
    ...photos.map((photo) => renderPhoto(photo, files)),
    '</article>',
  ].join('');
}

function renderHeading(title: string): string {
  return `<h2>${escapeUTF8(title)}</h2>`;
}

function renderLines(lines: SummaryLine[], files: InlineFiles): string {
  const rows = lines.map(({ label, detail, value, file, isTotal }) => {
    const labelHtml = escapeUTF8(label) + (detail ? `<small>${escapeUTF8(detail)}</small>` : '');
    const valueHtml = file ? renderFileValue(file, value, files) : escapeUTF8(value);
    return `<tr${isTotal ? ' class="total"' : ''}><th scope="row">${labelHtml}</th><td>${valueHtml}</td></tr>`;
  });
  return `<table>${rows.join('')}</table>`;
}

function renderFileValue(file: StoredFile, value: string, files: InlineFiles): string {
  const uri = findDataUri(file, files);
  if (!uri) return escapeUTF8(value);
  if (isBitmapType(file.mimeType)) return renderImage(file, files) + escapeUTF8(file.signerName ?? '');
  return `<a download="${escapeUTF8(file.fileName)}" href="${uri}">${escapeUTF8(value)}</a>`;
}

function renderPhoto({ file, label, caption }: ReportPhoto, files: InlineFiles): string {
  const captionHtml = `<b>${escapeUTF8(label)}</b><br>${escapeUTF8(caption ?? '')}`;
  return `<figure>${renderImage(file, files)}<figcaption>${captionHtml}</figcaption></figure>`;
}

function renderSignature({ title, statement, file, dateText }: ReportSignature, files: InlineFiles): string {
  return `<div class="signature">${renderHeading(title)}<p>${escapeUTF8(statement)}</p>${renderImage(file, files)}
    <p><b>${escapeUTF8(file.signerName ?? '')}</b><small>${escapeUTF8(dateText)}</small></p></div>`;
}

function renderImage(file: StoredFile, files: InlineFiles): string {
  const uri = findDataUri(file, files);
  return uri ? `<img alt="${escapeUTF8(file.fileName)}" src="${uri}">` : escapeUTF8(file.fileName);
}

function findDataUri({ checksum, mimeType }: StoredFile, files: InlineFiles): string | null {
  const content = files.get(checksum);
  // Any other type can come from the server or a file picker. As a binary, a browser saves it and never runs it.
  const safeType = isBitmapType(mimeType) ? mimeType : 'application/octet-stream';
  return content === undefined ? null : `data:${safeType};base64,${content}`;
}
