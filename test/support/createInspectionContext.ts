import { addCompressedPhoto } from '../../src/actions/addPhoto';
import { addTimeEntry } from '../../src/actions/addTimeEntry';
import { saveAnswer } from '../../src/actions/saveAnswer';
import { signWorksheet } from '../../src/actions/signWorksheet';
import { listUnsyncedOperations } from '../../src/database/outbox/syncStates';
import { createTestContext, type TestContextOptions } from './createTestContext';

const INSPECTION_TEMPLATE = {
  name: 'Inspection',
  fields: [
    { name: 'x_pressure', label: 'Pressure', type: 'float' },
    { name: 'x_model', label: 'Model', type: 'char' },
    { name: 'x_remarks', label: 'Remarks', type: 'text' },
    {
      name: 'x_readings',
      label: 'Readings',
      type: 'one2many',
      columns: [{ name: 'x_value', label: 'Value', type: 'float' }],
    },
  ],
};

export const isCreateRequest = ({ rpcMethod }) => rpcMethod === 'load';
export const isUpdateRequest = ({ rpcMethod }) => rpcMethod === 'web_save' || rpcMethod === 'write';

/** Returns a test context with one synced task that has a worksheet, and short forms of the actions on that task. */
export async function createInspectionContext(options?: TestContextOptions) {
  const testContext = await createTestContext(options);
  const { context, office } = testContext;
  const templateId = office.createTemplate(INSPECTION_TEMPLATE);
  const { taskId, recordId } = await testContext.addTask({ templateId, description: '<p>Original</p>' });
  let photoCount = 0;

  return {
    ...testContext,
    templateId,
    taskId,
    recordId,
    logHours: (hours, otherTaskId = taskId) =>
      addTimeEntry(context, otherTaskId, { date: '2027-01-07', hours, description: null, isTravel: false }),
    saveValue: (fieldKey, value) => saveAnswer(context, { taskId, fieldKey, value }),
    attachPhoto: (byteCount = 10) =>
      addCompressedPhoto(context, { taskId, tag: 'found' }, new Uint8Array(byteCount).fill(++photoCount)),
    signTask: () => signWorksheet(context, { taskId, signerName: 'Sample Signer', pngBytes: Uint8Array.of(1, 2, 3) }),
    listOutbox: () => listUnsyncedOperations(context.database),
  };
}
