import { createSigningContext, SIGNATURE_BASE64 } from '../../test/support/createSigningContext';
import { parseReport } from '../../test/support/parseReport';
import { scanCode } from './addPartLine';
import { addCompressedPhoto } from './addPhoto';
import { addNote } from './addNote';
import { addTimeEntry } from './addTimeEntry';
import { addWorksheetRow } from './addWorksheetRow';
import { saveAnswer } from './saveAnswer';
import { startTimer } from './startTimer';

async function createReportContext(locale = 'en-GB') {
  const signingContext = await createSigningContext({ locale });
  const { context, taskId, signTask } = signingContext;
  return {
    ...signingContext,
    attachPhoto: (bytes: Uint8Array) => addCompressedPhoto(context, { taskId, tag: 'found' }, bytes),
    async signAndReadReport(signerName?: string) {
      await signTask(signerName);
      return parseReport(context.pdfRenderer.htmlDocuments[0]);
    },
  };
}

test('the report lists hours, parts and answers in the language of the phone', async () => {
  const { context, taskId, signAndReadReport } = await createReportContext('de-DE');
  await addTimeEntry(context, taskId, { date: '2027-01-07', hours: 1.5, description: null, isTravel: false });
  await addTimeEntry(context, taskId, { date: '2027-01-07', hours: 0.25, description: null, isTravel: true });
  await scanCode(context, taskId, 'PV-100');

  expect((await signAndReadReport()).rows).toEqual([
    ['Techniker', expect.any(String)],
    ['Arbeit, 7. Jan. 2027', '1:30 Std.'],
    ['Fahrt, 7. Jan. 2027', '0:15 Std.'],
    ['Gesamt', '1:45 Std.'],
    ['PV-100', '× 1'],
    ['Pressure', '1,5'],
  ]);
});

test('a running timer counts up to the signing', async () => {
  const { clock, context, taskId, signAndReadReport } = await createReportContext();
  await startTimer(context, taskId);
  await clock.advanceMinutes(45);

  expect((await signAndReadReport()).rows).toContainEqual(['Total', '0:45 h']);
});

test('the report lists the rows of a table', async () => {
  const { context, taskId, signAndReadReport } = await createReportContext();
  const field = { taskId, fieldKey: 'x_readings' };
  const { rowId } = await addWorksheetRow(context, field);
  await saveAnswer(context, { ...field, cell: { rowId, columnKey: 'x_room' }, value: 'Kitchen' });

  expect((await signAndReadReport()).rows).toContainEqual(['Readings 1', 'Room: Kitchen']);
});

test('the report leaves out internal notes and hidden answers', async () => {
  const { context, taskId, saveValue, signAndReadReport } = await createReportContext();
  await addNote(context, taskId, 'Pays late');
  await saveValue('x_leak', 'Under the sink');

  expect((await signAndReadReport()).text).not.toMatch(/Pays late|Under the sink/);
});

test('I7: an answer and the name of the signer have the same text in the report', async () => {
  const { saveValue, signAndReadReport } = await createReportContext();
  await saveValue('x_remarks', 'a <b c & "d"\nsecond line');

  const { rows, text } = await signAndReadReport('e <f g & "h"');

  expect(rows).toContainEqual(['Remarks', 'a <b c & "d"\nsecond line']);
  expect(text).toContain('e <f g & "h"');
});

test('the signature and the photos are inlined', async () => {
  const { attachPhoto, signAndReadReport } = await createReportContext();
  await attachPhoto(Uint8Array.of(4, 5, 6));

  expect((await signAndReadReport()).imageUris).toEqual([
    `data:image/png;base64,${SIGNATURE_BASE64}`,
    'data:image/jpeg;base64,BAUG',
  ]);
});

test('a full-size photo is reduced to 640 px', async () => {
  const { context, attachPhoto, signAndReadReport } = await createReportContext();
  await attachPhoto(new Uint8Array(300_000));

  await signAndReadReport();

  expect(context.imageProcessor.encodedImages).toMatchObject([{ size: { width: 480, height: 640 } }]);
});

test('a photo whose file is missing appears by its name', async () => {
  const { context, attachPhoto, signAndReadReport } = await createReportContext();
  await attachPhoto(Uint8Array.of(4, 5, 6));
  await context.fileStore.deleteAllFiles();

  expect((await signAndReadReport()).text).toMatch(/Found [\d -]+\.jpg/);
});

test('at most 60 images are inlined, and the signature is one of them', async () => {
  const { attachPhoto, signAndReadReport } = await createReportContext();
  for (let index = 0; index < 70; index += 1) await attachPhoto(Uint8Array.of(index));

  const { imageUris } = await signAndReadReport();

  expect(imageUris).toHaveLength(60);
  expect(imageUris).toContain(`data:image/png;base64,${SIGNATURE_BASE64}`);
});
