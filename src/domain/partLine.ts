import type { TaskId } from './task';
import type { Timestamp } from './time';

/** How a part line reached the office. */
export type PartRoute = 'salesOrder' | 'note';

/** A write of an absolute sales order quantity that was started and is not confirmed. */
export interface QuantityAttempt {
  baseQuantity: number;
  targetQuantity: number;
}

/** A part that was used on a task, or a machine that was identified there. */
export interface PartLine {
  id: string;
  taskId: TaskId;
  /** `equipment` is recorded on the task and never billed. */
  kind: 'part' | 'equipment';
  productId: number | null;
  /** The name of the product or the machine, which outlives its removal from the catalogue. */
  name: string | null;
  freeTextReference: string | null;
  lot: string | null;
  serial: string | null;
  quantity: number;
  /** `null` until the first push has chosen one. */
  route: PartRoute | null;
  /** How much of the sales order's quantity is confirmed to come from this line. */
  orderedQuantity: number;
  quantityAttempt: QuantityAttempt | null;
  /** The note that reports this line to the office. */
  noteId: string | null;
  createdAt: Timestamp;
}
