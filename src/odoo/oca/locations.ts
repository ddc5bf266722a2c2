import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Equipment } from '../../domain/customer';
import { createTaskId } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import { hasField, type GatewayContext } from '../GatewayContext';
import type { ReadAnswers } from '../models/createAnswerReader';
import type { Page, PageRequest, ServerHistoryEntry } from '../OdooGateway';
import { searchPage } from '../orm/searchPage';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import { searchRecords, type Domain } from '../orm/searchRecords';
import { allowEmpty, datetime, formatDatetime, reference } from '../orm/valueSchemas';
import { getOrderTitle, ORDER_MODEL, type OrderContext } from './orders';

const EQUIPMENT_MODEL = 'fsm.equipment';

const pastOrderSchema = z.object({
  id: z.number(),
  name: z.string(),
  location_id: reference,
  person_id: allowEmpty(reference),
  template_id: allowEmpty(reference),
  scheduled_date_start: allowEmpty(datetime),
  write_date: datetime,
});
const equipmentSchema = z.object({
  id: z.number(),
  name: z.string(),
  current_location_id: allowEmpty(reference),
  location_id: allowEmpty(reference),
  lot_id: allowEmpty(reference).optional(),
});

/** Returns the `Customer.commercialId` of each location's owner, by location id. */
async function readOwnerIds({ client }: GatewayContext, locationIds: number[]): Promise<Map<number, number>> {
  if (locationIds.length === 0) return new Map();
  const specification = { owner_id: { fields: { commercial_partner_id: {} } } };
  const locations = await searchNestedRecords(
    client,
    { model: 'fsm.location', domain: [['id', 'in', uniq(locationIds)]], specification },
    z.object({ id: z.number(), owner_id: z.object({ commercial_partner_id: z.number() }) }),
  );
  return new Map(locations.map((location) => [location.id, location.owner_id.commercial_partner_id]));
}

export async function listHistory(
  context: OrderContext,
  readAnswers: ReadAnswers,
  { commercialIds, since }: { commercialIds: number[]; since: Timestamp },
  pageRequest: PageRequest,
): Promise<Page<ServerHistoryEntry>> {
  const start = formatDatetime(since);
  const isUnplannedAndRecent: Domain = ['&', ['scheduled_date_start', '=', false], ['write_date', '>=', start]];
  const isRecent: Domain = ['|', ['scheduled_date_start', '>=', start], ...isUnplannedAndRecent];
  const domain: Domain = [
    ['location_id.owner_id', 'child_of', commercialIds],
    ['is_closed', '=', true],
    ['stage_id', '!=', (await context.findCancelledStageId()) ?? false],
    ...isRecent,
  ];
  const page = await searchPage(context.client, { model: ORDER_MODEL, domain }, pageRequest, pastOrderSchema);
  const orders = page.items.map((order) => ({ ...order, id: createTaskId(ORDER_MODEL, order.id) }));
  const [answersByTask, ownerIds] = await Promise.all([
    readAnswers(orders.map(({ id }) => ({ id, templateId: id }))),
    readOwnerIds(
      context,
      orders.map((order) => order.location_id.id),
    ),
  ]);
  const items = orders.flatMap((order) => {
    const commercialId = ownerIds.get(order.location_id.id);
    if (!commercialId) return [];
    return {
      taskId: order.id,
      commercialId,
      performedAt: order.scheduled_date_start ?? order.write_date,
      name: getOrderTitle(order),
      technicianName: order.person_id?.name ?? null,
      answers: answersByTask.get(order.id) ?? [],
    };
  });
  return { ...page, items };
}

export async function listEquipment(context: GatewayContext, commercialIds: number[]): Promise<Equipment[]> {
  if (commercialIds.length === 0) return [];
  const domain: Domain = [
    '|',
    ['current_location_id.owner_id', 'child_of', commercialIds],
    ['location_id.owner_id', 'child_of', commercialIds],
  ];
  const absentFields = hasField(context, EQUIPMENT_MODEL, 'lot_id') ? [] : ['lot_id'];
  const records = await searchRecords(
    context.client,
    { model: EQUIPMENT_MODEL, domain, absentFields },
    equipmentSchema,
  );
  const machines = records.flatMap(({ id, name, ...record }) => {
    const location = record.current_location_id ?? record.location_id;
    // Without `fieldservice_equipment_stock`, the name is the only identifier that a label can carry.
    return location ? { id, name, serial: record.lot_id?.name ?? name, locationId: location.id } : [];
  });
  const ownerIds = await readOwnerIds(
    context,
    machines.map((machine) => machine.locationId),
  );
  return machines.flatMap(({ locationId, ...machine }) => {
    const commercialId = ownerIds.get(locationId);
    return commercialId ? { ...machine, commercialId } : [];
  });
}
