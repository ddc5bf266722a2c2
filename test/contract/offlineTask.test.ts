import { addPhoto } from '../../src/actions/addPhoto';
import { markTaskDone } from '../../src/actions/markTaskDone';
import { saveAnswer } from '../../src/actions/saveAnswer';
import { signWorksheet } from '../../src/actions/signWorksheet';
import { startTimer } from '../../src/actions/startTimer';
import { stopTimer } from '../../src/actions/stopTimer';
import { PNG_BASE64, PNG_BYTES } from './support/connectGateway';
import { connectPhone, syncUntilOutboxIsEmpty } from './support/connectPhone';
import { createOffice } from './support/createOffice';
import { FIXTURES } from './support/fixtures';

describe.each(FIXTURES)('$name adapter', (fixture) => {
  const hasSignatureField = fixture.capabilities.includes('signature');
  const expectedResult = {
    hours: [0.08],
    answers: [expect.stringContaining('Descaled')],
    signature: hasSignatureField && PNG_BASE64,
    signerName: hasSignatureField && 'Pat Baker',
    photoCount: 2,
    reportCount: 1,
    isDone: true,
  };

  async function setUpOffice() {
    const office = await createOffice(fixture);
    const { templateId, fieldKey, listAnswers } = await office.createTextTemplate();
    const phone = await connectPhone(office);

    /** Assigns a task, does all of its work on the phone without a sync, and returns its record id. */
    async function performTask() {
      const { context, clock } = phone;
      const { recordId, taskId } = await office.createTask({ templateId });
      phone.network.reset();
      await phone.runSync();
      await startTimer(context, taskId);
      clock.advanceMinutes(5);
      await stopTimer(context);
      await saveAnswer(context, { taskId, fieldKey, value: 'Descaled' });
      await addPhoto(context, { taskId, tag: 'found', uri: 'file:///found.jpg' });
      await addPhoto(context, { taskId, tag: 'fitted', uri: 'file:///fitted.jpg' });
      await signWorksheet(context, { taskId, signerName: 'Pat Baker', pngBytes: PNG_BYTES });
      await markTaskDone(context, taskId);
      phone.network.reset();
      return recordId;
    }

    async function readResult(recordId: number) {
      const { isDone, signature, signerName } = await office.readTask(recordId);
      return {
        hours: (await office.listTimesheets(recordId)).map((timesheet) => timesheet.unit_amount),
        answers: await listAnswers(recordId),
        signature,
        signerName,
        photoCount: (await office.listAttachments(recordId, 'image/jpeg')).length,
        reportCount: (await office.listAttachments(recordId, 'application/pdf')).length,
        isDone,
      };
    }

    return { phone, performTask, readResult };
  }

  test('3: a task done offline is in Odoo after one sync', async () => {
    const { phone, performTask, readResult } = await setUpOffice();
    const recordId = await performTask();

    await phone.runSync();

    expect(await readResult(recordId)).toEqual(expectedResult);
  });

  test('3: a task arrives exactly once when every fifth response is lost', async () => {
    const { phone, performTask, readResult } = await setUpOffice();
    const recordId = await performTask();
    phone.network.loseResponses(({ index }) => index % 5 === 4);

    await syncUntilOutboxIsEmpty(phone);

    expect(await readResult(recordId)).toEqual(expectedResult);
  });

  test('a task arrives exactly once whichever response of its sync is lost', async () => {
    const { phone, performTask, readResult } = await setUpOffice();
    await performTask();
    await phone.runSync();
    const requestCount = phone.network.requests.length;
    expect(requestCount).toBeGreaterThan(10);

    for (let lostIndex = 0; lostIndex < requestCount; lostIndex += 1) {
      const recordId = await performTask();
      phone.network.loseResponses(({ index }) => index === lostIndex);

      await syncUntilOutboxIsEmpty(phone);

      expect({ lostIndex, ...(await readResult(recordId)) }).toEqual({ lostIndex, ...expectedResult });
    }
  });
});
