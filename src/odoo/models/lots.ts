import { z } from 'zod';

import type { Equipment } from '../../domain/customer';
import { catchExceptions, MODEL_UNAVAILABLE_ERRORS } from '../client/rpcErrors';
import { hasField, type GatewayContext } from '../GatewayContext';
import { searchRecords } from '../orm/searchRecords';
import { reference } from '../orm/valueSchemas';
import { readCommercialIds } from './customers';

const lotSchema = z.object({
  id: z.number(),
  name: z.string(),
  product_id: reference,
  partner_ids: z.array(z.number()),
});

/** Lists the serial numbers that were delivered to these customers. It needs the probed field `stock.lot.partner_ids`. */
export async function listDeliveredLots(context: GatewayContext, commercialIds: number[]): Promise<Equipment[]> {
  if (commercialIds.length === 0 || !hasField(context, 'stock.lot', 'partner_ids')) return [];
  const request = searchRecords(
    context.client,
    { model: 'stock.lot', domain: [['partner_ids', 'child_of', commercialIds]] },
    lotSchema,
  );
  const lots = (await catchExceptions(MODEL_UNAVAILABLE_ERRORS, request)) ?? [];
  const commercialIdsByPartner = await readCommercialIds(
    context,
    lots.flatMap((lot) => lot.partner_ids),
  );
  return lots.flatMap(({ id, name, product_id: product, partner_ids: [latestPartnerId] }) => {
    const commercialId = latestPartnerId && commercialIdsByPartner.get(latestPartnerId);
    return commercialId ? { id, commercialId, name: product.name, serial: name } : [];
  });
}
