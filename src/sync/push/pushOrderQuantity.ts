import { getPartLine, listStoredPartLines, updatePartLine } from '../../database/partLines';
import { isOrderQuantityUncertain, markOrderQuantityUncertain } from '../../database/uncertainOrderQuantities';
import { roundQuantity, type PartLine, type QuantityAttempt } from '../../domain/partLine';
import { AuthenticationRequiredError, RejectedError } from '../../odoo/OdooError';
import type { SyncContext } from '../SyncContext';

type ProductLine = PartLine & { productId: number };

/**
 * Makes `quantity` the line's share of the sales order, on top of what others entered. The line's `orderedQuantity`
 * then tells what the order has: it stays unchanged when the server definitely refused the write.
 *
 * Odoo takes only an absolute quantity. Once a write may still commit late, or its outcome cannot be told from
 * someone else's change, the product is uncertain on this task and gets no new target, which that write could undo.
 */
export async function pushOrderQuantity(context: SyncContext, line: ProductLine, quantity: number): Promise<void> {
  const { database } = context;
  const { taskId, productId } = line;
  try {
    // Lines of one product share the order's quantity, so a write for one would hide the outcome of another's.
    for (const other of await listStoredPartLines(database, taskId)) {
      if (other.productId === productId && other.quantityAttempt) {
        await resumeAttempt(context, { ...other, productId }, other.quantityAttempt);
      }
    }
    const { orderedQuantity } = await getPartLine(database, line.id);
    if (orderedQuantity === quantity || (await isOrderQuantityUncertain(database, taskId, productId))) return;
    await startAttempt(context, { ...line, orderedQuantity }, quantity);
  } catch (error) {
    if (!(error instanceof RejectedError)) throw error;
    await abandonAttempts(context, line);
    if (error.rejection.reason === 'changedOnServer') throw error;
  }
}

async function startAttempt(context: SyncContext, line: ProductLine, quantity: number): Promise<void> {
  const { database, gateway } = context;
  const { taskId, productId } = line;
  const baseQuantity = await gateway.salesOrder.readQuantity(taskId, productId);
  if (roundQuantity(baseQuantity) < line.orderedQuantity) {
    // The office may have made this correction already.
    await markOrderQuantityUncertain(database, taskId, productId);
    throw new RejectedError({ reason: 'changedOnServer' });
  }

  const attempt = { baseQuantity, targetQuantity: roundQuantity(baseQuantity + quantity - line.orderedQuantity) };
  await storeProgress(context, line, { quantityAttempt: attempt });
  try {
    await gateway.salesOrder.setQuantity(taskId, productId, attempt.targetQuantity);
  } catch (error) {
    const isUnwritten = error instanceof RejectedError || error instanceof AuthenticationRequiredError;
    if (isUnwritten) await storeProgress(context, line, { quantityAttempt: null });
    throw error;
  }
  if (!(await confirmAttempt(context, line, attempt))) await storeProgress(context, line, { quantityAttempt: null });
}

/** Finishes a write that got no response. Repeating the same absolute target is harmless. */
async function resumeAttempt(context: SyncContext, line: ProductLine, attempt: QuantityAttempt): Promise<void> {
  if (await confirmAttempt(context, line, attempt)) return;
  await markOrderQuantityUncertain(context.database, line.taskId, line.productId);
  await context.gateway.salesOrder.setQuantity(line.taskId, line.productId, attempt.targetQuantity);
  if (!(await confirmAttempt(context, line, attempt))) await storeProgress(context, line, { quantityAttempt: null });
}

/** Reads the quantity back. Returns `false` if it is still the attempt's base, and rejects if it is not its target. */
async function confirmAttempt(
  context: SyncContext,
  line: ProductLine,
  { baseQuantity, targetQuantity }: QuantityAttempt,
): Promise<boolean> {
  const serverQuantity = roundQuantity(await context.gateway.salesOrder.readQuantity(line.taskId, line.productId));
  if (serverQuantity === roundQuantity(baseQuantity)) return false;
  if (serverQuantity !== targetQuantity) throw new RejectedError({ reason: 'changedOnServer' });

  const orderedQuantity = roundQuantity(line.orderedQuantity + targetQuantity - baseQuantity);
  await storeProgress(context, line, { orderedQuantity, quantityAttempt: null });
  return true;
}

/** Ends the attempts for the line's product whose outcome can no longer be read. Their lines go as notes. */
async function abandonAttempts({ database }: SyncContext, { taskId, productId }: ProductLine): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const line of await listStoredPartLines(transaction, taskId)) {
      if (line.productId !== productId || !line.quantityAttempt) continue;
      await markOrderQuantityUncertain(transaction, taskId, productId);
      await updatePartLine(transaction, line.id, { quantityAttempt: null, route: 'note' });
    }
  });
}

async function storeProgress(
  { database }: SyncContext,
  line: PartLine,
  progress: Partial<Pick<PartLine, 'orderedQuantity' | 'quantityAttempt'>>,
): Promise<void> {
  await database.transaction().execute((transaction) => updatePartLine(transaction, line.id, progress));
}
