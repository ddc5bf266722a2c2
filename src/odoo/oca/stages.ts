import { z } from 'zod';

import type { Stage } from '../../domain/task';
import type { OdooClient } from '../client/OdooClient';
import { catchExceptions, VALUE_ERROR } from '../client/rpcErrors';
import { callMethod } from '../orm/callMethod';
import { searchRecords, type Domain } from '../orm/searchRecords';

/** Lists the open stages. An order is closed through `action_complete`, never by writing its stage. */
export async function listStages(client: OdooClient): Promise<Stage[]> {
  const domain: Domain = [
    ['stage_type', '=', 'order'],
    ['is_closed', '=', false],
  ];
  const stageSchema = z.object({ id: z.number(), name: z.string(), sequence: z.number() });
  const stages = await searchRecords(client, { model: 'fsm.stage', domain }, stageSchema);
  return stages.map((stage) => ({ ...stage, projectIds: [] }));
}

/** Only its external id tells the cancelled stage from the other closed stages. */
export async function findCancelledStageId(client: OdooClient): Promise<number | null> {
  const call = {
    model: 'ir.model.data',
    method: 'check_object_reference',
    args: ['fieldservice', 'fsm_stage_cancelled'],
  };
  const resultSchema = z.tuple([z.string(), z.union([z.number(), z.literal(false)])]);
  const result = await catchExceptions([VALUE_ERROR], callMethod(client, call, resultSchema));
  return result?.[1] || null;
}
