import { markTaskDone } from '../../src/actions/markTaskDone';
import { createInspectionContext, isCreateRequest } from '../support/createInspectionContext';

const isUploadRequest = (request) => isCreateRequest(request) && request.model === 'ir.attachment';

function recordWrittenModels(office) {
  const models = [];
  office.addWriteListener(({ model }) => models.push(model));
  return models;
}

test('time and completion are sent before an older photo', async () => {
  const { context, office, taskId, runSync, attachPhoto, logHours } = await createInspectionContext();
  await attachPhoto();
  await logHours(1);
  await markTaskDone(context, taskId);
  const writtenModels = recordWrittenModels(office);

  await runSync();

  expect(writtenModels).toEqual(['account.analytic.line', 'project.task', 'ir.attachment']);
});

test('a time entry that is added during an upload is sent before the next photo', async () => {
  const { network, office, runSync, attachPhoto, logHours } = await createInspectionContext();
  await attachPhoto();
  await attachPhoto();
  network.intercept(isUploadRequest, async (_request, forwardRequest) => {
    network.reset();
    await logHours(1);
    return forwardRequest();
  });
  const writtenModels = recordWrittenModels(office);

  await runSync();

  expect(writtenModels).toEqual(['ir.attachment', 'account.analytic.line', 'ir.attachment']);
});

test('the report is uploaded before an older photo', async () => {
  const { office, recordId, runSync, attachPhoto, signTask } = await createInspectionContext();
  await attachPhoto();
  await signTask();

  await runSync();

  expect(office.listAttachments(recordId)).toMatchObject([{ mimetype: 'application/pdf' }, { mimetype: 'image/jpeg' }]);
});

test('a failing upload backs off for 30 s, 2 min, 10 min and then hourly', async () => {
  const { clock, network, runSync, attachPhoto, listOutbox } = await createInspectionContext();
  await attachPhoto();
  network.loseRequests(isUploadRequest);
  const delaysInSeconds = [];

  while (delaysInSeconds.length < 5) {
    await runSync('interval');
    const [{ nextAttemptAt }] = await listOutbox();
    delaysInSeconds.push((nextAttemptAt - clock.getTime()) / 1000);
    clock.setTime(nextAttemptAt);
  }

  expect(delaysInSeconds).toEqual([30, 120, 600, 3600, 3600]);
});

test('an automatic sync does not send an upload during its backoff', async () => {
  const { network, runSync, attachPhoto } = await createInspectionContext();
  await attachPhoto();
  network.loseRequests(isUploadRequest);
  await runSync('interval');

  await runSync('interval');

  expect(network.requests.filter(isUploadRequest)).toHaveLength(1);
});

test('S10: a photo that a proxy refuses is rejected with its size, and the next one uploads', async () => {
  const { network, office, recordId, runSync, attachPhoto, listOutbox } = await createInspectionContext();
  await attachPhoto(900_000);
  await attachPhoto(10);
  network.intercept(
    ({ body }) => body?.length > 1_000_000,
    async () => new Response('<html>413 Request Entity Too Large</html>', { status: 413 }),
  );

  await runSync();

  const [{ rejection }] = await listOutbox();
  expect(rejection).toEqual({ reason: 'tooLarge', byteCount: expect.closeTo(1_200_000, -4) });
  expect(office.listAttachments(recordId)).toMatchObject([{ file_size: 10 }]);
});

test('an upload that the server stored damaged is deleted there and rejected', async () => {
  const { network, office, recordId, runSync, attachPhoto, listOutbox } = await createInspectionContext();
  await attachPhoto();
  network.intercept(isUploadRequest, async (_request, forwardRequest) => {
    const response = await forwardRequest();
    office.updateRecord('ir.attachment', office.listAttachments(recordId)[0].id, { datas: 'AA==' });
    return response;
  });

  await runSync();

  expect(await listOutbox()).toMatchObject([{ rejection: { reason: 'notConfirmed' } }]);
  expect(office.listAttachments(recordId)).toEqual([]);
});

test('a damaged upload that the office has captioned is repaired', async () => {
  const { network, office, recordId, runSync, attachPhoto } = await createInspectionContext();
  await attachPhoto(10);
  network.intercept(isUploadRequest, async (_request, forwardRequest) => {
    const response = await forwardRequest();
    office.updateRecord('ir.attachment', office.listAttachments(recordId)[0].id, {
      datas: 'AA==',
      description: 'Leak',
    });
    return response;
  });

  await runSync();

  expect(office.listAttachments(recordId)).toMatchObject([{ description: 'Leak', file_size: 10 }]);
});
