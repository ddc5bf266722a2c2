import { compact, round } from 'es-toolkit';

import type { TaskId } from './task';
import type { Timestamp } from './time';
import type { Translate } from './translate';

/** How a part line reached the office. */
export type PartRoute = 'salesOrder' | 'note';

/** A write of an absolute sales order quantity that was started and is not confirmed. */
export interface QuantityAttempt {
  baseQuantity: number;
  targetQuantity: number;
}

/** The fields of a part line that the technician can change. */
export interface PartLineValues {
  /** `equipment` is recorded on the task and never billed. */
  kind: 'part' | 'equipment';
  quantity: number;
  lot: string | null;
  serial: string | null;
}

/** A part that was used on a task, or a machine that was identified there. */
export interface PartLine extends PartLineValues {
  id: string;
  taskId: TaskId;
  productId: number | null;
  /** The name of the product or the machine, which outlives its removal from the catalogue. */
  name: string | null;
  freeTextReference: string | null;
  /** `null` until the first push has chosen one. */
  route: PartRoute | null;
  /** What the last complete push reported. Discarding a later change restores it. */
  pushedValues: PartLineValues | null;
  /** How much of the sales order's quantity is confirmed to come from this line. */
  orderedQuantity: number;
  quantityAttempt: QuantityAttempt | null;
  /** The note that reports this line to the office. */
  noteId: string | null;
  createdAt: Timestamp;
}

export const MAX_QUANTITY = 99_999;
/** Odoo's default precision of a product quantity. */
const QUANTITY_DECIMAL_DIGIT_COUNT = 2;

export function roundQuantity(quantity: number): number {
  return round(quantity, QUANTITY_DECIMAL_DIGIT_COUNT);
}

export function isQuantityValid(quantity: number): boolean {
  return quantity > 0 && quantity <= MAX_QUANTITY && quantity === roundQuantity(quantity);
}

export function getPartLineName({ name, freeTextReference }: Pick<PartLine, 'name' | 'freeTextReference'>): string {
  return name ?? freeTextReference ?? '';
}

/** Returns the labelled lot and serial number, where the line has them. */
export function formatTrackingNumbers({ lot, serial }: PartLineValues, translate: Translate): string[] {
  return compact([lot && translate('parts:lotNumber', { lot }), serial && translate('parts:serialNumber', { serial })]);
}
