import type { Database } from '../database/Database';
import { findEquipment } from '../database/equipment';
import { changePartLine, insertPartLine, listPartLines, type NewPartLine } from '../database/partLines';
import { listProductsByCode } from '../database/productSearch';
import { MAX_CODE_LENGTH, parseBarcode, type Barcode } from '../domain/barcode/parseBarcode';
import { MAX_QUANTITY, roundQuantity, type PartLine } from '../domain/partLine';
import { formatProductName, type Product } from '../domain/product';
import type { TaskId } from '../domain/task';
import type { ActionContext } from './ActionContext';

type Item = Omit<NewPartLine, 'id' | 'quantity' | 'createdAt'>;

/** `alreadyListed`: the item has a serial number or is equipment, so it does not count twice. */
export interface AddPartLineResult {
  outcome: 'added' | 'alreadyListed';
  line: PartLine;
}

/** After `ambiguous`, pass the technician's choice and `barcode` to `addProduct`. */
export type ScanResult =
  AddPartLineResult | { outcome: 'ambiguous'; products: Product[]; barcode: Barcode } | { outcome: 'invalidCode' };

/** Adds what a scanned or typed code identifies: the customer's machine, a product, or else a free reference. */
export async function scanCode(context: ActionContext, taskId: TaskId, text: string): Promise<ScanResult> {
  const printableText = text.replace(/[\x00-\x1f\s]+/g, ' ').trim();
  if (!printableText || text.length > MAX_CODE_LENGTH) return { outcome: 'invalidCode' };
  const barcode = parseBarcode(text);
  // A GS1 code is shortened to its GTIN. A number is never padded: a part number can pass as a GTIN by chance.
  const freeTextReference = barcode.gtin && barcode.gtin.length < printableText.length ? barcode.gtin : printableText;

  return context.database.transaction().execute(async (transaction) => {
    const equipment = await findEquipment(transaction, taskId, barcode.serial ?? printableText);
    const products = await listProductsByCode(transaction, text);
    if (!equipment && products.length > 1) return { outcome: 'ambiguous', products, barcode };

    const product = products.length === 1 ? products[0] : undefined;
    const item = createItem(taskId, barcode, product ?? freeTextReference);
    if (!equipment) return addItem(context, transaction, item);
    return addItem(context, transaction, {
      ...item,
      kind: 'equipment',
      name: equipment.name,
      serial: equipment.serial,
    });
  });
}

/** Adds one unit of a catalogue product. */
export async function addProduct(
  context: ActionContext,
  taskId: TaskId,
  product: Product,
  barcode: Barcode = {},
): Promise<AddPartLineResult> {
  const item = createItem(taskId, barcode, product);
  return context.database.transaction().execute((transaction) => addItem(context, transaction, item));
}

/** Adds one unit of a part that the catalogue lacks. */
export async function addReference(
  context: ActionContext,
  taskId: TaskId,
  freeTextReference: string,
): Promise<AddPartLineResult> {
  const item = createItem(taskId, {}, freeTextReference);
  return context.database.transaction().execute((transaction) => addItem(context, transaction, item));
}

function createItem(taskId: TaskId, barcode: Barcode, productOrReference: Product | string): Item {
  const identity =
    typeof productOrReference === 'string'
      ? { productId: null, name: null, freeTextReference: productOrReference }
      : { productId: productOrReference.id, name: formatProductName(productOrReference), freeTextReference: null };
  return { ...identity, taskId, kind: 'part', lot: barcode.lot ?? null, serial: barcode.serial ?? null };
}

function isSameItem(line: PartLine, item: Item): boolean {
  if (line.serial !== item.serial) return false;
  // A machine's label can carry its serial number both alone and within a GS1 code.
  if (item.kind === 'equipment') return line.name === item.name;
  const hasSameReference = normalizeReference(line.freeTextReference) === normalizeReference(item.freeTextReference);
  return line.productId === item.productId && hasSameReference && line.lot === item.lot;
}

function normalizeReference(reference: string | null): string | null {
  return reference && (parseBarcode(reference).gtin ?? reference.toLowerCase());
}

async function addItem(
  { clock, crypto }: ActionContext,
  transaction: Database,
  item: Item,
): Promise<AddPartLineResult> {
  const line = (await listPartLines(transaction, item.taskId)).find((other) => isSameItem(other, item));
  if (!line) {
    const newLine = { ...item, id: crypto.createUuid(), quantity: 1, createdAt: clock.getTime() };
    return { outcome: 'added', line: await insertPartLine(transaction, newLine) };
  }
  if (line.serial || line.kind === 'equipment') return { outcome: 'alreadyListed', line };
  const quantity = Math.min(roundQuantity(line.quantity + 1), MAX_QUANTITY);
  return { outcome: 'added', line: await changePartLine(transaction, line.id, { quantity }) };
}
