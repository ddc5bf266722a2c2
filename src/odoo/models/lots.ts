import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { Equipment } from '../../domain/customer';
import type { OdooClient } from '../client/OdooClient';
import { catchExceptions, MODEL_UNAVAILABLE_ERRORS } from '../client/rpcErrors';
import { hasField, type GatewayContext } from '../GatewayContext';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import { searchRecords, type Domain } from '../orm/searchRecords';
import { NAME_SPECIFICATION, namedRecord, reference } from '../orm/valueSchemas';
import { readCommercialIds } from './customers';

type DeliveredLot = Omit<Equipment, 'commercialId'> & { partnerId: number };

const lotSchema = z.object({
  id: z.number(),
  name: z.string(),
  product_id: reference,
  partner_ids: z.array(z.number()),
});

const moveLineSchema = z.object({
  lot_id: z.object({ id: z.number(), name: z.string() }),
  product_id: namedRecord,
  picking_partner_id: z.number(),
});

/** Lists the serial numbers that were delivered to these customers. It needs `stock.lot.partner_ids` to be probed. */
export async function listDeliveredLots(context: GatewayContext, commercialIds: number[]): Promise<Equipment[]> {
  if (commercialIds.length === 0) return [];
  const searchDeliveries = hasField(context, 'stock.lot', 'partner_ids') ? searchLots : searchMoveLines;
  const lots = (await catchExceptions(MODEL_UNAVAILABLE_ERRORS, searchDeliveries(context.client, commercialIds))) ?? [];
  const commercialIdsByPartner = await readCommercialIds(
    context,
    lots.map((lot) => lot.partnerId),
  );
  return lots.map(({ partnerId, ...lot }) => ({
    ...lot,
    commercialId: commercialIdsByPartner.get(partnerId) ?? partnerId,
  }));
}

async function searchLots(client: OdooClient, commercialIds: number[]): Promise<DeliveredLot[]> {
  const domain: Domain = [['partner_ids', 'child_of', commercialIds]];
  const lots = await searchRecords(client, { model: 'stock.lot', domain }, lotSchema);
  // `partner_ids` starts with the latest delivery.
  return lots.flatMap(({ id, name, product_id: product, partner_ids: [partnerId] }) =>
    partnerId ? { id, serial: name, name: product.name, partnerId } : [],
  );
}

/** Before Odoo 19 a lot cannot be searched by customer. Reading its `name` still takes the right to read lots. */
async function searchMoveLines(client: OdooClient, commercialIds: number[]): Promise<DeliveredLot[]> {
  const domain: Domain = [
    ['lot_id', '!=', false],
    ['state', '=', 'done'],
    ['location_dest_usage', '=', 'customer'],
    ['picking_partner_id', 'child_of', commercialIds],
  ];
  const specification = { lot_id: { fields: { name: {} } }, product_id: NAME_SPECIFICATION, picking_partner_id: {} };
  const search = { model: 'stock.move.line', domain, specification, order: 'date desc' };
  const moveLines = await searchNestedRecords(client, search, moveLineSchema);
  return uniqBy(moveLines, (line) => line.lot_id.id).map((line) => ({
    id: line.lot_id.id,
    serial: line.lot_id.name,
    name: line.product_id.name,
    partnerId: line.picking_partner_id,
  }));
}
