import { bypassAccessChecks, type Environment } from '../orm/Environment';
import { defineMethod, type ModelDefinition, type StoredRecord } from '../orm/Model';
import { addModels, filterRecords, getModel, getRecord } from '../orm/registry';
import { createRecord, updateRecord } from '../orm/writeRecords';

const ORDER_LINE: ModelDefinition = {
  name: 'sale.order.line',
  label: 'Sales Order Line',
  userOperations: [],
  fields: {
    task_id: { type: 'many2one', string: 'Task', relation: 'project.task' },
    product_id: { type: 'many2one', string: 'Product', relation: 'product.product' },
    product_uom_qty: { type: 'float', string: 'Quantity', digits: [16, 2] },
  },
};

/** Returns none on a server without the sales order route. */
export function listOrderLines(environment: Environment, taskId: number): StoredRecord[] {
  if (!environment.registry.models.has(ORDER_LINE.name)) return [];
  return filterRecords(environment, ORDER_LINE.name, (line) => line.task_id === taskId);
}

function findOrderLine(environment: Environment, taskId: number, productId: number): StoredRecord | undefined {
  return listOrderLines(environment, taskId).find((line) => line.product_id === productId);
}

export function setOrderQuantity(environment: Environment, taskId: number, productId: number, quantity: number): void {
  const line = findOrderLine(environment, taskId, productId);
  const values = { task_id: taskId, product_id: productId, product_uom_qty: quantity };
  if (line) updateRecord(environment, ORDER_LINE.name, line.id, values);
  else createRecord(environment, ORDER_LINE.name, values);
}

const QUANTITY_METHOD = defineMethod<{ ids: number[]; quantity: number }>(
  ['ids', 'quantity'],
  (environment, model, { ids, quantity }) => {
    const product = getRecord(environment, model, ids[0]);
    const task = getRecord(environment, 'project.task', environment.context.fsm_task_id);
    if (product.tracking !== 'none') return { type: 'ir.actions.act_window', target: 'new' };
    setOrderQuantity(bypassAccessChecks(environment), task.id, product.id, quantity);
    return true;
  },
);

/** Enterprise's route from a product to a task's sales order. No real server has confirmed this behaviour. */
export function installSalesOrderRoute(environment: Environment): void {
  addModels(environment, ORDER_LINE);
  const productModel = getModel(environment, 'product.product');
  productModel.methods = { set_fsm_quantity: QUANTITY_METHOD };
  productModel.fields.fsm_quantity = {
    type: 'float',
    string: 'Material Quantity',
    computeValue: (readEnvironment, product) =>
      findOrderLine(readEnvironment, Number(readEnvironment.context.fsm_task_id), product.id)?.product_uom_qty ?? 0,
  };
}
