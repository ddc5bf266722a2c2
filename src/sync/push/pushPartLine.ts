import { compact, pick } from 'es-toolkit';

import type { Database } from '../../database/Database';
import { insertNote, listNotes } from '../../database/notes';
import { deleteRecord, editRecord } from '../../database/outbox/editRecord';
import { acknowledgeOperation, findOperation, incrementAttemptCount } from '../../database/outbox/operations';
import { deletePartLine, getPartLine, updatePartLine } from '../../database/partLines';
import { isOrderQuantityUncertain } from '../../database/uncertainOrderQuantities';
import type { EntityReference } from '../../domain/outbox';
import { formatDecimal } from '../../domain/parseDecimal';
import { formatTrackingNumbers, getPartLineName, type PartLine } from '../../domain/partLine';
import { RECORD_FIELDS } from '../../domain/recordFields';
import type { SyncContext } from '../SyncContext';
import { pushOrderQuantity } from './pushOrderQuantity';

type PushedLine = PartLine & { isUncertain: boolean };

/**
 * Puts a part line on the task's sales order where the server allows it, and queues a note for whatever the order
 * does not say. It acknowledges the operation, and rejects with the gateway's errors.
 */
export async function pushPartLine(context: SyncContext, reference: EntityReference): Promise<void> {
  const { database, serverProfile } = context;
  const snapshot = await database.transaction().execute(async (transaction) => {
    const operation = await findOperation(transaction, reference);
    if (!operation) return null;
    await incrementAttemptCount(transaction, operation.id);
    return { operation, storedLine: await getPartLine(transaction, reference.entityId) };
  });
  if (!snapshot) return;

  const { operation, storedLine } = snapshot;
  const isRemoved = operation.operationType === 'delete';
  const line = isRemoved ? { ...storedLine, quantity: 0 } : storedLine;
  if (serverProfile.hasSalesOrderRoute && line.productId !== null) {
    await pushOrderQuantity(context, { ...line, productId: line.productId }, line.kind === 'part' ? line.quantity : 0);
  }

  await database.transaction().execute(async (transaction) => {
    const progress = pick(await getPartLine(transaction, line.id), ['orderedQuantity', 'route']);
    const isUncertain =
      line.productId !== null && (await isOrderQuantityUncertain(transaction, line.taskId, line.productId));
    const pushedLine = { ...line, ...progress, isUncertain };
    const noteId = await storeNote(context, transaction, line, composeNote(context, pushedLine));
    if (isRemoved) return deletePartLine(transaction, reference);

    await updatePartLine(transaction, line.id, {
      noteId,
      route: isFullyOrdered(pushedLine) ? 'salesOrder' : 'note',
      pushedValues: pick(line, ['kind', 'quantity', 'lot', 'serial']),
    });
    await acknowledgeOperation(transaction, operation);
  });
}

function isFullyOrdered({ kind, quantity, orderedQuantity, route, isUncertain }: PushedLine): boolean {
  // After a write with an unknown outcome, `orderedQuantity` may not be what the order has.
  if (isUncertain && route === 'note') return false;
  return kind === 'part' && orderedQuantity === quantity;
}

/** Returns `null` when the office needs no note. A removed `line` has `quantity` 0. */
function composeNote({ locale, translate }: SyncContext, line: PushedLine): string | null {
  const { quantity, orderedQuantity, isUncertain } = line;
  const values = {
    name: getPartLineName(line),
    quantity: formatDecimal(quantity, locale),
    orderedQuantity: formatDecimal(orderedQuantity, locale),
  };
  const trackingNumbers = formatTrackingNumbers(line, translate);
  if (quantity > 0 && isFullyOrdered(line)) {
    return trackingNumbers.length > 0 ? [translate('parts:note.ordered', values), ...trackingNumbers].join('\n') : null;
  }

  if (quantity === 0 && orderedQuantity === 0 && !isUncertain) return null;
  return compact([
    translate(`parts:note.${quantity === 0 ? 'removed' : line.kind}`, values),
    ...trackingNumbers,
    orderedQuantity > 0 && translate('parts:note.alreadyOrdered', values),
    isUncertain && translate('parts:note.checkOrder'),
  ]).join('\n');
}

/** Inserts, edits or deletes the line's note so that it says `text`, and returns its id. */
async function storeNote(
  { clock, crypto }: SyncContext,
  transaction: Database,
  { taskId, noteId }: PartLine,
  text: string | null,
): Promise<string | null> {
  const note = (await listNotes(transaction, taskId)).find(({ id }) => id === noteId);
  if (text === null) {
    if (note) await deleteRecord(transaction, { entityType: 'note', entityId: note.id, taskId });
    return null;
  }
  if (note) {
    const change = { field: RECORD_FIELDS.note.text, baseValue: note.text, localValue: text };
    await editRecord(transaction, { entityType: 'note', entityId: note.id, taskId }, change);
    return note.id;
  }
  const id = crypto.createUuid();
  await insertNote(transaction, { id, taskId, kind: 'partLine', text, createdAt: clock.getTime() });
  return id;
}
