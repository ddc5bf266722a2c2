import { z } from 'zod';

import type { OdooClient } from '../client/OdooClient';
import { readRoute } from '../client/sendRpc';
import { AuthenticationRequiredError, RejectedError } from '../OdooError';

/** Returns no names when the server, or a proxy in front of it, hides the list. */
export async function listDatabases(client: OdooClient): Promise<string[]> {
  try {
    return await readRoute(client, '/web/database/list', {}, z.array(z.string()));
  } catch (error) {
    if (error instanceof RejectedError || error instanceof AuthenticationRequiredError) return [];
    throw error;
  }
}
