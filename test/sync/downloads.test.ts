import { addPhoto } from '../../src/actions/addPhoto';
import { listDocuments } from '../../src/database/documents';
import { getDownloadStatus } from '../../src/database/downloadStatus';
import { getWorksheetState } from '../../src/database/worksheetState';
import { findDescriptionImage } from '../../src/domain/descriptionImages';
import { getFilePath } from '../../src/domain/storedFile';
import { DAY_MS } from '../../src/domain/time';
import { createTestContext } from '../support/createTestContext';

const CONTENT = Uint8Array.of(1, 2, 3);
const isDownload = ({ url }) => url.includes('/web/content/');

async function createContextWithDocument(name = 'manual.pdf') {
  const testContext = await createTestContext();
  const task = await testContext.addTask();
  testContext.office.attachDocument(task.recordId, { name, content: CONTENT });
  const getStatus = () => getDownloadStatus(testContext.context.database, [task.taskId]);
  return { ...testContext, ...task, getStatus };
}

async function readTaskFile(context, taskId, file) {
  return [...(await context.fileStore.readFile(getFilePath(taskId, file)))];
}

test('a document is readable offline after a sync', async () => {
  const { context, taskId, runSync, getStatus } = await createContextWithDocument();

  await runSync();

  const [{ file }] = await listDocuments(context.database, taskId);
  expect(await readTaskFile(context, taskId, file)).toEqual([1, 2, 3]);
  expect(await getStatus()).toEqual({ isComplete: true, skippedFileCount: 0 });
});

test('a file name with ../ stays inside the directory of its task', async () => {
  const { context, runSync } = await createContextWithDocument('../../manual.pdf');

  await runSync();

  expect([...context.fileStore.files.keys()]).toEqual([
    'tasks/project_task_1/7037807198c22a7d2b0807371d763779a84fdfcf.pdf',
  ]);
});

test('a task is not fully downloaded while a download fails', async () => {
  const { network, runSync, getStatus } = await createContextWithDocument();
  network.loseRequests(isDownload);

  await runSync();

  expect(await getStatus()).toMatchObject({ isComplete: false });
});

test('content that does not match its checksum is not stored', async () => {
  const { context, network, runSync, getStatus } = await createContextWithDocument();
  network.intercept(isDownload, async () => new Response(Uint8Array.of(1, 2)));

  await runSync();

  expect(context.fileStore.files.size).toBe(0);
  expect(await getStatus()).toMatchObject({ isComplete: false });
});

test('neither a stored document nor an own photo is downloaded again', async () => {
  const { context, network, taskId, runSync } = await createContextWithDocument();
  await runSync();
  await addPhoto(context, { taskId, tag: 'found', uri: 'file:///camera/1.jpg' });
  network.reset();

  await runSync();

  expect(network.requests.filter(isDownload)).toEqual([]);
});

test('the documents of a task that was done last week are skipped', async () => {
  const { office, clock, recordId, runSync, getStatus } = await createContextWithDocument();
  office.updateTask(recordId, { plannedStart: clock.getTime() - 7 * DAY_MS, plannedEnd: null });
  office.completeTask(recordId);

  await runSync();

  expect(await getStatus()).toEqual({ isComplete: true, skippedFileCount: 1 });
});

test('an image answer of the office is downloaded', async () => {
  const { context, office, addTask, runSync } = await createTestContext();
  const fields = [{ name: 'x_plate', label: 'Type plate', type: 'binary', widget: 'image' }];
  const { taskId, recordId } = await addTask({ templateId: office.createTemplate({ name: 'Boiler check', fields }) });
  office.setAnswers(recordId, { x_plate: 'AQID' });

  await runSync();

  const { values } = await getWorksheetState(context.database, taskId, context.clock.getTime());
  expect(await readTaskFile(context, taskId, values.x_plate)).toEqual([1, 2, 3]);
});

test('only the description images that are attachments on the server are requested', async () => {
  const { context, office, network, addTask } = await createTestContext();
  const attachmentId = office.attachDocument(office.createTask({ userId: null }), {
    name: 'plan.png',
    content: CONTENT,
  });
  const source = `/web/image/${attachmentId}-1a2b/plan.png`;

  const { taskId } = await addTask({
    description: `<img src="${source}"><img src="https://other.example/web/image/1">`,
  });

  expect(await readTaskFile(context, taskId, findDescriptionImage(source))).toEqual([1, 2, 3]);
  expect(network.requests.filter(({ method }) => method === 'GET')).toHaveLength(1);
});
