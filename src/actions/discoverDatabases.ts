import { createMemoryCookieStore } from '../odoo/client/CookieStore';
import { createOdooClient } from '../odoo/client/createOdooClient';
import { RetryableError } from '../odoo/OdooError';
import { listDatabases } from '../odoo/session/listDatabases';
import type { AccountContext } from './AccountContext';

/** Returns no names when the server hides them or is unreachable, which the sign-in itself then reports. */
export async function discoverDatabases({ clock, fetch }: AccountContext, serverUrl: string): Promise<string[]> {
  try {
    return await listDatabases(createOdooClient({ clock, fetch, serverUrl, cookieStore: createMemoryCookieStore() }));
  } catch (error) {
    if (error instanceof RetryableError) return [];
    throw error;
  }
}
