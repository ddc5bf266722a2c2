import { randomUUID } from 'node:crypto';

import { listDocuments } from '../../src/database/documents';
import { getFilePath } from '../../src/domain/storedFile';
import { downloadFile } from '../../src/odoo/client/downloadFile';
import { AuthenticationRequiredError } from '../../src/odoo/OdooError';
import { createClient, PNG_FILE, setUpGateway } from './support/connectGateway';
import { setUpPhone } from './support/connectPhone';
import { FIXTURES } from './support/fixtures';

describe.each(FIXTURES)('$name adapter', (fixture) => {
  async function setUpAttachment() {
    const { gateway, task, ...setup } = await setUpGateway(fixture);
    const newRecord = { id: randomUUID(), task, values: { file: PNG_FILE, caption: 'Leak' } };
    const [serverId] = await gateway.attachments.createRecords([newRecord]);
    return { ...setup, gateway, task, newRecord, serverId };
  }

  test("an id that names another task's attachment opens nothing", async () => {
    const { gateway, office, serverId } = await setUpAttachment();
    const { taskId: otherTaskId } = await office.createTask();

    expect(await gateway.attachments.openRecord(otherTaskId, serverId)).toBeNull();
  });

  test('an upload is stored with its checksum, size and caption', async () => {
    const { gateway, task, serverId } = await setUpAttachment();

    expect((await gateway.attachments.openRecord(task.id, serverId))?.values).toMatchObject({
      file: PNG_FILE,
      caption: 'Leak',
    });
  });

  test('S1: a replayed upload leaves one attachment', async () => {
    const { gateway, office, recordId, newRecord, serverId } = await setUpAttachment();

    await gateway.attachments.createRecords([newRecord]);

    expect(await office.listAttachments(recordId, 'image/png')).toMatchObject([{ id: serverId }]);
  });

  test('a changed caption leaves the content unchanged', async () => {
    const { gateway, office, recordId, task, serverId } = await setUpAttachment();
    const record = await gateway.attachments.openRecord(task.id, serverId);

    await record?.updateRecord({ caption: 'Leak at the valve' });

    expect(await office.listAttachments(recordId, 'image/png')).toMatchObject([
      { description: 'Leak at the valve', checksum: PNG_FILE.checksum },
    ]);
  });

  test('S14: an upload whose response was lost is deleted by its local id', async () => {
    const { gateway, office, recordId, newRecord } = await setUpAttachment();
    const record = await gateway.findCreatedRecord(newRecord.id);

    await record?.deleteUnlessEdited();

    expect(await office.listAttachments(recordId, 'image/png')).toEqual([]);
  });

  test('a local id that was never sent has no record', async () => {
    const { gateway } = await setUpGateway(fixture);

    expect(await gateway.findCreatedRecord(randomUUID())).toBeNull();
  });

  test('deleting a record twice is not an error', async () => {
    const { gateway, task, serverId } = await setUpAttachment();
    const record = await gateway.attachments.openRecord(task.id, serverId);
    await record?.deleteRecord();

    await expect(record?.deleteRecord()).resolves.toBeUndefined();
  });

  test("the office's document is stored on the phone", async () => {
    const { context, office, recordId, runSync, taskId } = await setUpPhone(fixture);
    await office.attachDocument(recordId, 'Manual.txt', 'Close the valve first.');

    await runSync();

    const [{ file }] = await listDocuments(context.database, taskId);
    const content = await context.fileStore.readFile(getFilePath(taskId, file));
    expect(new TextDecoder().decode(content)).toBe('Close the valve first.');
  });

  test('the download of a deleted document is rejected', async () => {
    const { gateway, office, serverId } = await setUpAttachment();

    await office.deleteRecord('ir.attachment', serverId);

    await expect(gateway.downloadFile(`/web/content/${serverId}`)).rejects.toMatchObject({
      rejection: { reason: 'deletedOnServer' },
    });
  });

  test('a download without a session requires authentication', async () => {
    const { office, serverId } = await setUpAttachment();

    await expect(downloadFile(createClient(office), `/web/content/${serverId}`)).rejects.toThrow(
      AuthenticationRequiredError,
    );
  });
});
