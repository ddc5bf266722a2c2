import type { Environment } from '../orm/Environment';
import { createRecord } from '../orm/writeRecords';
import type { EquipmentValues } from './FieldServiceVariant';

/** Records a machine as a serial number that was delivered to the customer. */
export function createSerialNumber(environment: Environment, { customerId, name, serial }: EquipmentValues): number {
  const product_id = createRecord(environment, 'product.product', { name, tracking: 'serial' });
  return createRecord(environment, 'stock.lot', { name: serial, product_id, partner_ids: [customerId] });
}
