import { isCreateRequest } from '../../test/support/createInspectionContext';
import { createSigningContext, SIGNATURE_BASE64 } from '../../test/support/createSigningContext';
import { parseReport } from '../../test/support/parseReport';
import { getTask } from '../database/tasks';
import { addNote } from './addNote';
import { scanCode } from './addPartLine';
import { addCompressedPhoto } from './addPhoto';
import { addTimeEntry } from './addTimeEntry';
import { editTaskDescription } from './editTaskDescription';
import { exportTasks } from './exportTasks';
import { startTimer } from './startTimer';
import { storeTaskFile } from './storeTaskFile';

async function createExportContext() {
  const signingContext = await createSigningContext({ locale: 'en-GB' });
  const { context, taskId } = signingContext;
  return {
    ...signingContext,
    logHours: (hours: number) =>
      addTimeEntry(context, taskId, { date: '2027-01-07', hours, description: null, isTravel: false }),
    async readExport(taskIds = [taskId]) {
      const { path } = await exportTasks(context, taskIds);
      return parseReport(new TextDecoder().decode(await context.fileStore.readFile(path)));
    },
  };
}

test('S6: the export of a deleted task holds its answers, hours, parts, signature, report and photos', async () => {
  const { context, office, taskId, recordId, logHours, readExport, runSync, saveValue, signTask } =
    await createExportContext();
  await saveValue('x_remarks', 'Seal replaced');
  await logHours(2);
  await scanCode(context, taskId, 'PV-100');
  await addCompressedPhoto(context, { taskId, tag: 'fitted' }, Uint8Array.of(4, 5, 6));
  await signTask();
  office.deleteTask(recordId);
  await runSync();

  const { rows, imageUris, links } = await readExport();

  expect(rows).toContainEqual(['Remarks', 'Seal replaced']);
  expect(rows).toContainEqual(['Total', '2:00 h']);
  expect(rows).toContainEqual(['PV-100', 'Not in Odoo', '× 1']);
  expect(imageUris).toEqual([`data:image/png;base64,${SIGNATURE_BASE64}`, 'data:image/jpeg;base64,BAUG']);
  expect(links).toMatchObject([{ download: expect.stringMatching(/^Service report .*\.pdf$/) }]);
});

test('each time entry says whether Odoo has it', async () => {
  const { network, logHours, readExport, runSync } = await createExportContext();
  await logHours(1);
  await runSync();
  await logHours(2);
  network.loseResponses(isCreateRequest);
  await runSync();
  await logHours(3);

  expect((await readExport()).rows.filter(([label]) => label === 'Work, 7 Jan 2027')).toEqual([
    ['Work, 7 Jan 2027', 'Already in Odoo', '1:00 h'],
    ['Work, 7 Jan 2027', 'Not confirmed: check Odoo before entering it', '2:00 h'],
    ['Work, 7 Jan 2027', 'Not in Odoo', '3:00 h'],
  ]);
});

test('a running timer is exported with its elapsed time', async () => {
  const { clock, context, taskId, readExport } = await createExportContext();
  await startTimer(context, taskId);
  await clock.advanceMinutes(45);

  expect((await readExport()).rows).toContainEqual([expect.any(String), 'Timer still running\nNot in Odoo', '0:45 h']);
});

test('a part whose note was rejected is not reported as being in Odoo', async () => {
  const { context, office, taskId, readExport, runSync } = await createExportContext();
  await scanCode(context, taskId, 'PV-100');
  office.addConstraint('mail.message', () => 'Messages are blocked');
  await runSync();

  expect((await readExport()).rows).toContainEqual(['PV-100', expect.stringMatching(/^Not /), '× 1']);
});

test.each(['a <b c & "d"\nsecond line', '=1+1'])('I7: %j has the same text in the export', async (text) => {
  const { context, taskId, readExport, saveValue } = await createExportContext();
  await editTaskDescription(context, await getTask(context.database, taskId), text);
  await saveValue('x_remarks', text);
  await addNote(context, taskId, text);

  expect((await readExport()).rows.filter((row) => row.at(-1) === text)).toHaveLength(3);
});

test('the answers to a replaced template are exported', async () => {
  const { office, recordId, readExport, runSync } = await createExportContext();
  const templateId = office.createTemplate({
    name: 'Repair',
    fields: [{ name: 'x_fault', label: 'Fault', type: 'char' }],
  });
  office.updateTask(recordId, { templateId });
  await runSync();

  expect((await readExport()).rows).toContainEqual(['Pressure', '1.5']);
});

test('the export of a replaced template includes a field that was added after its first answer', async () => {
  const { office, recordId, templateId, readExport, runSync, saveValue } = await createExportContext();
  office.addTemplateField(templateId, { name: 'x_flue', label: 'Flue', type: 'char' });
  await runSync();
  await saveValue('x_flue', 'Clear');
  office.updateTask(recordId, { templateId: office.createTemplate({ name: 'Repair', fields: [] }) });
  await runSync();

  expect((await readExport()).rows).toContainEqual(['Flue', 'Clear']);
});

test('an HTML file in an answer is embedded as a binary download', async () => {
  const { context, taskId, readExport, saveValue } = await createExportContext();
  const content = { bytes: Uint8Array.of(4, 5, 6), fileName: '"><b>log.html', mimeType: 'text/html' };
  await saveValue('x_log', await storeTaskFile(context, taskId, content));

  expect((await readExport()).links).toEqual([
    { download: '"><b>log.html', href: 'data:application/octet-stream;base64,BAUG' },
  ]);
});

test('several tasks go into one file', async () => {
  const { taskId, addTask, readExport } = await createExportContext();
  const otherTask = await addTask({ name: 'Radiator repair' });

  expect((await readExport([taskId, otherTask.taskId])).taskNames).toEqual(['Boiler service', 'Radiator repair']);
});

test('files above 100 MB are refused', async () => {
  const { context, taskId, saveValue } = await createExportContext();
  await saveValue('x_log', { checksum: 'a', fileName: 'log.bin', mimeType: 'text/plain', byteCount: 100_000_001 });

  expect(await exportTasks(context, [taskId])).toEqual({ outcome: 'tooLarge' });
});
