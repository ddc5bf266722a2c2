import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeCrypto } from '../../../dev/fakes/createFakeCrypto';
import type { StoredFile } from '../../../src/domain/storedFile';
import { createMemoryCookieStore } from '../../../src/odoo/client/CookieStore';
import { createOdooClient } from '../../../src/odoo/client/createOdooClient';
import { createOdooGateway } from '../../../src/odoo/createOdooGateway';
import { detectServerProfile } from '../../../src/odoo/detectServerProfile';
import { authenticate } from '../../../src/odoo/session/authenticate';
import type { AdapterFixture, TaskValues } from './AdapterFixture';
import { createOffice, NOW, type Office } from './createOffice';

/** A 1x1 image. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
export const PNG_BYTES = new Uint8Array(Buffer.from(PNG_BASE64, 'base64'));
export const PNG_FILE: StoredFile = {
  checksum: '4a5eb7171b58e08a6881721e3b43d5a44419a2be',
  fileName: 'pixel.png',
  mimeType: 'image/png',
  byteCount: 70,
};

export function createClient({ fetch, technician }: Office) {
  const { serverUrl } = technician.credentials;
  return createOdooClient({ fetch, serverUrl, clock: createFakeClock(NOW), cookieStore: createMemoryCookieStore() });
}

/** Signs in as `technician`. The content of every file that the gateway sends is `PNG_BYTES`. */
export async function createGatewayContext(office: Office, { userId, credentials } = office.technician) {
  const client = createClient(office);
  await authenticate(client, credentials);
  const serverProfile = await detectServerProfile(client, userId);
  if (!serverProfile) throw new Error(`database ${credentials.databaseName} has no Field Service module`);
  return {
    client,
    account: { userId, serverProfile },
    clock: createFakeClock(NOW),
    crypto: createFakeCrypto(0),
    readTaskFile: async () => PNG_BYTES,
  };
}

export async function connectGateway(office: Office, technician = office.technician) {
  return createOdooGateway(await createGatewayContext(office, technician));
}

/** Returns a gateway whose technician has one task. */
export async function setUpGateway(fixture: AdapterFixture, values: Partial<TaskValues> = {}) {
  const office = await createOffice(fixture);
  const { recordId, taskId } = await office.createTask(values);
  const gateway = await connectGateway(office);
  const [task] = await gateway.readTasks([taskId]);
  return { office, gateway, recordId, task };
}
