import type { Environment } from '../orm/Environment';
import { addModels } from '../orm/registry';
import { ACTIVE_FIELD, defineReferenceModel } from './base';

const PRODUCT = defineReferenceModel('product.product', 'Product Variant', {
  display_name: {
    type: 'char',
    string: 'Display Name',
    computeValue({ context }, { name, default_code, x_attribute_values }) {
      const variantName = x_attribute_values ? `${name} (${x_attribute_values})` : name;
      return default_code && context.display_default_code !== false ? `[${default_code}] ${variantName}` : variantName;
    },
  },
  active: ACTIVE_FIELD,
  barcode: { type: 'char', string: 'Barcode' },
  default_code: { type: 'char', string: 'Internal Reference' },
  sale_ok: { type: 'boolean', string: 'Sales', getDefault: () => true },
  tracking: { type: 'char', string: 'Tracking', getDefault: () => 'none' },
  x_attribute_values: { type: 'char', string: "Stands for a variant's attribute values" },
});

const LOT = defineReferenceModel('stock.lot', 'Lot/Serial', {
  product_id: { type: 'many2one', string: 'Product', relation: 'product.product', required: true, isCascading: true },
  partner_ids: { type: 'many2many', string: 'Customers', relation: 'res.partner' },
});

export function installProducts(environment: Environment, canReadEquipment: boolean): void {
  addModels(environment, PRODUCT, { ...LOT, userOperations: canReadEquipment ? ['read'] : [] });
}
