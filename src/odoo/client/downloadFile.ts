import { z } from 'zod';

import { RejectedError, RetryableError } from '../OdooError';
import type { OdooClient } from './OdooClient';
import { retryRead } from './retryRead';
import { readRoute } from './sendRpc';

/** A path can come from HTML that a customer sent, so it must not lead the cookie to another route or host. */
function isFilePath(path: string): boolean {
  const fileRoutePattern = /^\/web\/(content|image)\//;
  return fileRoutePattern.test(path) && fileRoutePattern.test(new URL(path, 'https://odoo.invalid').pathname);
}

/** Downloads `path`, which is below `/web/content` or `/web/image`. */
export async function downloadFile(client: OdooClient, path: string): Promise<Uint8Array> {
  if (!isFilePath(path)) throw new RejectedError({ reason: 'fileMissing' });
  const { status, headers, body } = await retryRead(() => client.fetchBytes({ path }));
  if (status !== 200) {
    // An expired session and a deleted file are both HTTP 404. This call throws for the former.
    await readRoute(client, '/web/session/check', {}, z.unknown());
    throw new RejectedError({ reason: 'deletedOnServer' });
  }
  if (headers.get('content-type')?.includes('text/html') && !headers.get('content-disposition')) {
    throw new RetryableError('unreachable', 'HTML response without Content-Disposition');
  }
  return body;
}
