import { signWorksheet } from '../../src/actions/signWorksheet';
import { listOperations } from '../../src/database/outbox/operations';
import { addWorksheetTask } from './addWorksheetTask';
import { createTestContext, type TestContextOptions } from './createTestContext';

const PNG_BYTES = Uint8Array.of(1, 2, 3);
export const SIGNATURE_BASE64 = 'AQID';

/** Returns a test context with a task whose worksheet is synced, complete, and lacks only the customer's signature. */
export async function createSigningContext(options?: TestContextOptions) {
  const testContext = await createTestContext(options);
  const { context } = testContext;
  const task = await addWorksheetTask(testContext, [
    { name: 'x_pressure', label: 'Pressure', type: 'float', isRequired: true },
    { name: 'x_remarks', label: 'Remarks', type: 'text' },
    { name: 'x_leak', label: 'Leak', type: 'char', attributes: { invisible: 'x_pressure > 1' } },
    {
      name: 'x_readings',
      label: 'Readings',
      type: 'one2many',
      columns: [{ name: 'x_room', label: 'Room', type: 'char' }],
    },
    { name: 'x_log', label: 'Log', type: 'binary' },
    { name: 'x_signature', label: 'Customer signature', type: 'binary', widget: 'signature' },
  ]);
  await task.saveValue('x_pressure', 1.5);
  await testContext.runSync();

  return {
    ...testContext,
    ...task,
    signTask: (signerName = 'Sample Signer') =>
      signWorksheet(context, { taskId: task.taskId, signerName, pngBytes: PNG_BYTES }),
    listOutbox: () => listOperations(context.database),
  };
}
