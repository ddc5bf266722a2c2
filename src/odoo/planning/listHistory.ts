import { z } from 'zod';

import { createTaskId } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import { hasField, type GatewayContext } from '../GatewayContext';
import type { ReadAnswers } from '../models/createAnswerReader';
import { readHistoryEntries } from '../models/readHistoryEntries';
import type { Page, PageRequest, ServerHistoryEntry } from '../OdooGateway';
import { searchPage } from '../orm/searchPage';
import type { Domain } from '../orm/searchRecords';
import { allowEmpty, datetime, formatDatetime, optionalText, reference } from '../orm/valueSchemas';
import { createPropertyTemplateId } from './propertyWorksheets';
import { getShiftTitle, listStates, SHIFT_MODEL } from './shifts';

const pastShiftSchema = z.object({
  id: z.number(),
  name: optionalText,
  partner_id: reference,
  role_id: allowEmpty(reference),
  resource_ids: z.array(z.number()),
  start_datetime: datetime,
  worksheet_template_id: allowEmpty(reference).optional(),
});

export async function listHistory(
  context: GatewayContext,
  readAnswers: ReadAnswers,
  { commercialIds, since }: { commercialIds: number[]; since: Timestamp },
  pageRequest: PageRequest,
): Promise<Page<ServerHistoryEntry>> {
  const domain: Domain = [
    ['partner_id', 'child_of', commercialIds],
    ['state', 'in', listStates(context, /completed/)],
    ['start_datetime', '>=', formatDatetime(since)],
  ];
  const absentFields = hasField(context, SHIFT_MODEL, 'worksheet_template_id') ? [] : ['worksheet_template_id'];
  const search = { model: SHIFT_MODEL, domain, absentFields };
  const page = await searchPage(context.client, search, pageRequest, pastShiftSchema);
  const tasks = page.items.map((shift) => ({
    id: createTaskId(SHIFT_MODEL, shift.id),
    name: getShiftTitle(context, shift),
    templateId: shift.worksheet_template_id ? createPropertyTemplateId(shift.worksheet_template_id.id) : null,
    partnerId: shift.partner_id.id,
    performedAt: shift.start_datetime,
    assigneeIds: shift.resource_ids,
  }));
  return { ...page, items: await readHistoryEntries(context, readAnswers, 'resource.resource', tasks) };
}
