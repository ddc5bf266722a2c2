import { z } from 'zod';

import type { Stage } from '../../domain/task';
import type { OdooClient } from '../client/OdooClient';
import { findRecordByExternalId } from '../orm/findRecordByExternalId';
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
  return (await findRecordByExternalId(client, 'fieldservice', 'fsm_stage_cancelled'))?.id ?? null;
}
