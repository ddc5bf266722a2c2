import { z } from 'zod';

import { createTaskId } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import type { ReadAnswers } from '../models/createAnswerReader';
import { readHistoryEntries } from '../models/readHistoryEntries';
import type { Page, PageRequest, ServerHistoryEntry } from '../OdooGateway';
import { searchPage } from '../orm/searchPage';
import type { Domain } from '../orm/searchRecords';
import { allowEmpty, datetime, formatDatetime, reference } from '../orm/valueSchemas';
import { readLocations } from './locations';
import { getOrderTitle, ORDER_MODEL, type OrderContext } from './orders';

const pastOrderSchema = z.object({
  id: z.number(),
  name: z.string(),
  location_id: reference,
  person_id: allowEmpty(reference),
  template_id: allowEmpty(reference),
  scheduled_date_start: allowEmpty(datetime),
  write_date: datetime,
});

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
  const locationIds = page.items.map((order) => order.location_id.id);
  const locations = await readLocations(context, locationIds);
  const tasks = page.items.flatMap((order) => {
    const location = locations.get(order.location_id.id);
    if (!location) return [];
    const id = createTaskId(ORDER_MODEL, order.id);
    return {
      id,
      name: getOrderTitle(order),
      templateId: id,
      partnerId: location.owner_id.id,
      performedAt: order.scheduled_date_start ?? order.write_date,
      assigneeIds: order.person_id ? [order.person_id.id] : [],
    };
  });
  return { ...page, items: await readHistoryEntries(context, readAnswers, 'fsm.person', tasks) };
}
