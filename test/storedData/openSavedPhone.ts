import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findSessionId, storeSessionId } from '../../src/sync/cookieStore';
import { createNodeSqliteConnection, type NodeSqliteConnection } from '../support/createNodeSqliteConnection';
import { createTestPhone } from '../support/createTestPhone';
import { createSavedServer } from './createSavedServer';

/** What belongs to a saved database. */
interface SavedEnvironment {
  /** Base64 content by path. */
  files: Record<string, string>;
  /** The phone's writes that Odoo had committed, some without a response. */
  committedRequests: { url: string; body: string }[];
}

function readSavedFile(fileName: string): string {
  return readFileSync(path.join(__dirname, 'formats', fileName), 'utf8');
}

export async function loadSavedDatabase(formatVersion: number): Promise<NodeSqliteConnection> {
  const connection = createNodeSqliteConnection();
  const statements = readSavedFile(`format${formatVersion}.sql`)
    .split(/;\r?\n/)
    .filter(Boolean);
  for (const statement of statements) await connection.executeStatement(statement, []);
  return connection;
}

/** Launches the current build on the saved database and files of `formatVersion`. */
export async function openSavedPhone(formatVersion: number) {
  const { files, committedRequests }: SavedEnvironment = JSON.parse(readSavedFile(`format${formatVersion}.json`));
  const { context, office, openTask, server, signedTask } = await createSavedServer();
  const sessionId = await findSessionId(context.secureStore);
  for (const { url, body } of committedRequests) {
    await server.fetch(url, { method: 'POST', headers: { Cookie: `session_id=${sessionId}` }, body });
  }

  const sqliteConnection = await loadSavedDatabase(formatVersion);
  const phone = await createTestPhone({ fetch: server.fetch, credentials: null, sqliteConnection, seed: 'update' });
  await storeSessionId(phone.context.secureStore, sessionId);
  for (const [filePath, content] of Object.entries(files)) {
    await phone.context.fileStore.writeFile(filePath, Buffer.from(content, 'base64'));
  }
  return { ...phone, office, openTask, signedTask };
}
