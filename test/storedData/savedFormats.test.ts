import { range } from 'es-toolkit';

import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { openDatabase } from '../../src/database/openDatabase';
import { listConflicts } from '../../src/database/outbox/fieldEdits';
import { listUnsyncedOperations } from '../../src/database/outbox/syncStates';
import { findRunningTimer } from '../../src/database/timeEntries';
import { convertHtmlToText } from '../../src/domain/html/convertHtmlToText';
import { createNodeSqliteConnection } from '../support/createNodeSqliteConnection';
import { dumpDatabase } from './dumpDatabase';
import { loadSavedDatabase, openSavedPhone } from './openSavedPhone';

describe.each(range(1, MIGRATIONS.length + 1))('the saved copy of format %i', (formatVersion) => {
  test('has the schema of a new database once it is migrated', async () => {
    const savedConnection = await loadSavedDatabase(formatVersion);
    const newConnection = createNodeSqliteConnection();

    await openDatabase(savedConnection);
    await openDatabase(newConnection);

    expect((await dumpDatabase(savedConnection)).schema).toEqual((await dumpDatabase(newConnection)).schema);
  });

  describe('after one sync', () => {
    let phone;

    beforeAll(async () => {
      phone = await openSavedPhone(formatVersion);
      await phone.runSync();
    });

    test('has delivered new, unanswered, corrected and deleted time once', () => {
      const entries = phone.office.listTimeEntries(phone.signedTask.recordId);

      expect(entries.map(({ name, unit_amount }) => [name, unit_amount])).toEqual([
        ['Corrected', 1.25],
        ['Unanswered', 3],
        ['[Travel] Unsent', 0.5],
      ]);
    });

    test('has delivered the answers with their files', () => {
      expect(phone.office.listWorksheets(phone.signedTask.recordId)).toMatchObject([
        { x_pressure: 1.5, x_plate: btoa('plate'), x_signature: btoa('signature') },
      ]);
    });

    test('has delivered new, changed and deleted table rows', () => {
      const [{ model }] = phone.office.listRecords('ir.model', [['name', '=', 'Rooms']]);

      expect(phone.office.listRecords(model).map((row) => row.x_room)).toEqual(['Cellar', 'Attic']);
    });

    test('has delivered the photos, their captions and the report', () => {
      const files = phone.office.listAttachments(phone.signedTask.recordId).filter((file) => !file.res_field);

      expect(files.map((file) => file.description)).toEqual(['Leak', 'Signed by Sample Signer', 'New valve']);
    });

    test('has delivered the ordered part once', () => {
      expect(phone.office.listOrderLines(phone.signedTask.recordId)).toMatchObject([{ product_uom_qty: 2 }]);
    });

    test('has delivered the notes, the unlisted part and the equipment', () => {
      const notes = phone.office.listRecords('mail.message');

      expect(notes.map((note) => convertHtmlToText(note.body)).sort()).toEqual([
        'Equipment on site, not to be billed: Boiler\nSerial no. CL42',
        'Filter is due next year',
        'Job not finished: No access\nGate locked',
        'Part used, to be billed: 3 × gasket',
      ]);
    });

    test('has delivered the description, the stage, the signature and the completion', () => {
      expect(phone.office.getTask(phone.signedTask.recordId)).toMatchObject({
        description: '<p>Service done</p>',
        stageName: 'In Progress',
        signature: btoa('signature'),
        status: 'done',
      });
    });

    test('keeps only the conflict and the rejection in the outbox', async () => {
      expect(await listUnsyncedOperations(phone.context.database)).toMatchObject([
        { entityType: 'task', syncState: 'conflict' },
        { entityType: 'timeEntry', rejection: { reason: 'server', message: 'The period is closed' } },
      ]);
    });

    test('keeps both values of the conflict', async () => {
      expect(await listConflicts(phone.context.database)).toMatchObject([
        { localValue: '<p>Repair, pump</p>', conflict: { serverValue: '<p>Repair, urgent</p>' } },
      ]);
    });

    test('keeps the timer running', async () => {
      expect(await findRunningTimer(phone.context.database)).toMatchObject({ taskId: phone.openTask.taskId });
    });
  });
});
