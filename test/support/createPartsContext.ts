import { scanCode } from '../../src/actions/addPartLine';
import { listPartLines } from '../../src/database/partLines';
import { convertHtmlToText } from '../../src/domain/html/convertHtmlToText';
import { createTestContext, type TestContextOptions } from './createTestContext';

export const VALVE_BARCODE = '5000456013482';

/** Returns a test context with one customer, one task and the product `[PV-100] Valve`. */
export async function createPartsContext(options: TestContextOptions = {}) {
  const testContext = await createTestContext(options);
  const { context, office } = testContext;
  const productId = office.createProduct({ name: 'Valve', barcode: VALVE_BARCODE, default_code: 'PV-100' });
  const customerId = office.createCustomer({ name: 'Harbor Bakery' });
  const { taskId, recordId } = await testContext.addTask({ customerId });

  return {
    ...testContext,
    customerId,
    productId,
    recordId,
    taskId,
    scanLine: async (code = VALVE_BARCODE) => (await scanCode(context, taskId, code)).line,
    listLines: () => listPartLines(context.database, taskId),
    listNoteTexts: () => office.listNotes(recordId).map((note) => convertHtmlToText(note.body)),
    getOrderQuantity: () => office.listOrderLines(recordId)[0]?.product_uom_qty ?? 0,
  };
}
