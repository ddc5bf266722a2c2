import { getElementsByTagName } from 'domutils';

import { parseHtml } from './html/parseHtml';
import type { StoredFile } from './storedFile';

const MAX_DESCRIPTION_IMAGE_COUNT = 20;

/** Odoo's editor stores a pasted image as an attachment, and refers to it as `/web/image/<id>-<hash>/<name>`. */
const ATTACHMENT_IMAGE_PATTERN = /^\/web\/image\/(\d{1,10})(?:[-/?]|$)/;

/**
 * Returns the file of an `<img src>`, or `null` when `source` is not an attachment on the company's server.
 * Checksum and size are unknown before the download, so the attachment's id is the `checksum` and `byteCount` is 0.
 */
export function findDescriptionImage(source: string): StoredFile | null {
  const attachmentId = ATTACHMENT_IMAGE_PATTERN.exec(source)?.[1];
  if (!attachmentId) return null;
  const accessToken = /[?&]access_token=([\w-]+)/.exec(source)?.[1];
  return {
    checksum: `attachment-${attachmentId}`,
    fileName: 'image',
    mimeType: 'image/*',
    byteCount: 0,
    downloadSource: `/web/content/${attachmentId}${accessToken ? `?access_token=${accessToken}` : ''}`,
  };
}

export function listDescriptionImages(description: string | null): StoredFile[] {
  const tree = description?.includes('/web/image/') ? parseHtml(description) : null;
  if (!tree) return [];
  return getElementsByTagName('img', tree)
    .flatMap((image) => findDescriptionImage(image.attribs.src ?? '') ?? [])
    .slice(0, MAX_DESCRIPTION_IMAGE_COUNT);
}
