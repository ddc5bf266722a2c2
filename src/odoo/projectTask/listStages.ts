import { z } from 'zod';

import type { Stage } from '../../domain/task';
import type { OdooClient } from '../client/OdooClient';
import { searchRecords, type Domain } from '../orm/searchRecords';

const stageSchema = z.object({
  id: z.number(),
  name: z.string(),
  sequence: z.number(),
  project_ids: z.array(z.number()),
});

export async function listStages(client: OdooClient): Promise<Stage[]> {
  // A folded stage reads as done or cancelled to the office, without the checks and the billing of completion.
  const domain: Domain = [
    ['project_ids', '!=', false],
    ['fold', '=', false],
  ];
  const stages = await searchRecords(client, { model: 'project.task.type', domain }, stageSchema);
  // `project_ids` holds only the projects that the user can read, and an empty list would mean every project.
  return stages
    .filter((stage) => stage.project_ids.length > 0)
    .map(({ project_ids: projectIds, ...stage }) => ({ ...stage, projectIds }));
}
