import { once } from 'es-toolkit';
import { z } from 'zod';

import { ACCESS_ERROR, catchExceptions } from '../client/rpcErrors';
import { readRoute } from '../client/sendRpc';
import type { GatewayContext } from '../GatewayContext';
import { callMethod } from '../orm/callMethod';
import { readRecords, searchRecords, type Domain } from '../orm/searchRecords';
import { allowEmpty, reference } from '../orm/valueSchemas';
import { getAssignmentDomain, TASK_MODEL } from './tasks';

interface TemplateOrigin {
  name: string;
  answerModel: string;
}

const templateSchema = z.object({ id: z.number(), name: z.string(), action_id: allowEmpty(reference) });

/**
 * Returns a function that gets the name and the answer model of one of `templateIds`. A technician cannot read
 * `ir.model`, so the model comes from a window action. It throws `RangeError` when no action reveals it.
 */
export function createAnswerModelReader(
  context: GatewayContext,
  templateIds: string[],
): (templateId: string) => Promise<TemplateOrigin> {
  const { client } = context;
  const readRecordsOnce = once(() =>
    catchExceptions(
      [ACCESS_ERROR],
      readRecords(client, { model: 'worksheet.template' }, templateIds.map(Number), templateSchema),
    ),
  );
  return async (templateId) => {
    const record = (await readRecordsOnce())?.find(({ id }) => id === Number(templateId));
    if (!record?.action_id) return readWorksheetAction(context, Number(templateId));
    const params = { action_id: record.action_id.id };
    const action = await readRoute(client, '/web/action/load', params, z.object({ res_model: z.string() }));
    return { name: record.name, answerModel: action.res_model };
  };
}

/** Calls the Worksheet button of one of the user's tasks, which needs no access to the template itself. */
async function readWorksheetAction({ account, client }: GatewayContext, templateId: number): Promise<TemplateOrigin> {
  const domain: Domain = [...getAssignmentDomain(account.userId), ['worksheet_template_id', '=', templateId]];
  const [task] = await searchRecords(
    client,
    { model: TASK_MODEL, domain, order: 'id desc', limit: 1 },
    z.object({ id: z.number(), worksheet_template_id: reference }),
  );
  if (!task) throw new RangeError(`worksheet.template ${templateId} is unreadable, and no assigned task has it`);

  const call = { model: TASK_MODEL, method: 'action_fsm_worksheet', args: [[task.id]] };
  const result = await callMethod(client, call, z.unknown());
  // Any other model would be that of a wizard.
  const action = z.object({ res_model: z.string().startsWith('x_') }).safeParse(result).data;
  if (!action) throw new RangeError(`action_fsm_worksheet of task ${task.id} returned no answer model`);
  return { name: task.worksheet_template_id.name, answerModel: action.res_model };
}
