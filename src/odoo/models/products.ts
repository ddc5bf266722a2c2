import { z } from 'zod';

import type { Product } from '../../domain/product';
import type { TaskId } from '../../domain/task';
import type { OdooClient } from '../client/OdooClient';
import type { GatewayContext } from '../GatewayContext';
import { getTaskRecordId } from '../getTaskRecordId';
import { RejectedError } from '../OdooError';
import type { Page, PageRequest, SalesOrderRoute } from '../OdooGateway';
import { assertNoWizard } from '../orm/callAction';
import { callMethod } from '../orm/callMethod';
import { searchPage } from '../orm/searchPage';
import { countRecords, INCLUDE_ARCHIVED, searchRecords } from '../orm/searchRecords';
import { optionalText } from '../orm/valueSchemas';

const MODEL = 'product.product';

const productSchema = z.object({
  id: z.number(),
  // The variants of a product share their `name`.
  display_name: z.string(),
  barcode: optionalText,
  default_code: optionalText,
  active: z.boolean(),
});

export function countProducts(client: OdooClient): Promise<number> {
  return countRecords(client, MODEL, []);
}

export async function listProducts(
  client: OdooClient,
  pageRequest: PageRequest,
): Promise<Page<Product & { isArchived: boolean }>> {
  const context = { display_default_code: false, ...(pageRequest.changedSince !== null && INCLUDE_ARCHIVED) };
  const page = await searchPage(client, { model: MODEL, domain: [], context }, pageRequest, productSchema);
  const items = page.items.map((product) => ({
    id: product.id,
    name: product.display_name,
    barcode: product.barcode,
    internalReference: product.default_code,
    isArchived: !product.active,
  }));
  return { ...page, items };
}

/** This route is unverified: no server that has it was available to test against. */
export function createSalesOrderRoute(context: GatewayContext): SalesOrderRoute {
  function createTaskContext(taskId: TaskId): Record<string, unknown> {
    return { fsm_task_id: getTaskRecordId(context, taskId) };
  }

  return {
    async readQuantity(taskId, productId) {
      const [product] = await searchRecords(
        context.client,
        {
          model: MODEL,
          domain: [['id', '=', productId]],
          context: { ...INCLUDE_ARCHIVED, ...createTaskContext(taskId) },
        },
        z.object({ fsm_quantity: z.number() }),
      );
      if (!product) throw new RejectedError({ reason: 'deletedOnServer' });
      return product.fsm_quantity;
    },

    async setQuantity(taskId, productId, quantity) {
      const call = {
        model: MODEL,
        method: 'set_fsm_quantity',
        args: [[productId], quantity],
        context: createTaskContext(taskId),
      };
      assertNoWizard(await callMethod(context.client, call, z.unknown()));
    },
  };
}
