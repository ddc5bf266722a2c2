import type { OdooClient } from '../client/OdooClient';
import { sendRpc } from '../client/sendRpc';

/** Ends the session on the server, so that a copy of its cookie is useless. */
export async function destroySession(client: OdooClient): Promise<void> {
  await sendRpc(client, '/web/session/destroy');
}
