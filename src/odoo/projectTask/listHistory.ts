import { z } from 'zod';

import { createTaskId } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import { hasField, type GatewayContext } from '../GatewayContext';
import type { ReadAnswers } from '../models/createAnswerReader';
import { readHistoryEntries } from '../models/readHistoryEntries';
import type { Page, PageRequest, ServerHistoryEntry } from '../OdooGateway';
import { searchPage } from '../orm/searchPage';
import { INCLUDE_ARCHIVED, type Domain } from '../orm/searchRecords';
import { allowEmpty, datetime, formatDatetime, reference } from '../orm/valueSchemas';
import { DONE_STATE, TASK_MODEL } from './tasks';

const pastTaskSchema = z.object({
  id: z.number(),
  name: z.string(),
  partner_id: reference,
  user_ids: z.array(z.number()),
  planned_date_begin: allowEmpty(datetime),
  write_date: datetime,
  worksheet_template_id: allowEmpty(reference).optional(),
});

export async function listHistory(
  context: GatewayContext,
  readAnswers: ReadAnswers,
  { commercialIds, since }: { commercialIds: number[]; since: Timestamp },
  pageRequest: PageRequest,
): Promise<Page<ServerHistoryEntry>> {
  const absentFields = hasField(context, TASK_MODEL, 'worksheet_template_id') ? [] : ['worksheet_template_id'];
  const search = {
    model: TASK_MODEL,
    domain: getHistoryDomain(commercialIds, since),
    absentFields,
    context: INCLUDE_ARCHIVED,
  };
  const page = await searchPage(context.client, search, pageRequest, pastTaskSchema);
  const tasks = page.items.map((record) => ({
    id: createTaskId(TASK_MODEL, record.id),
    name: record.name,
    templateId: record.worksheet_template_id?.id.toString() ?? null,
    partnerId: record.partner_id.id,
    performedAt: record.planned_date_begin ?? record.write_date,
    assigneeIds: record.user_ids,
  }));
  return { ...page, items: await readHistoryEntries(context, readAnswers, 'res.users', tasks) };
}

function getHistoryDomain(commercialIds: number[], since: Timestamp): Domain {
  const start = formatDatetime(since);
  const isDone: Domain = ['|', ['fsm_done', '=', true], ['state', '=', DONE_STATE]];
  const isUnplannedAndRecent: Domain = ['&', ['planned_date_begin', '=', false], ['write_date', '>=', start]];
  const isRecent: Domain = ['|', ['planned_date_begin', '>=', start], ...isUnplannedAndRecent];
  return [['is_fsm', '=', true], ['partner_id', 'child_of', commercialIds], ...isDone, ...isRecent];
}
