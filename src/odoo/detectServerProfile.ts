import { z } from 'zod';

import type { ProbedField, ServerProfile } from '../domain/account';
import type { AdapterDefinition, FieldDescriptions, ModelFields } from './AdapterDefinition';
import { ADAPTER_DEFINITIONS } from './adapterDefinitions';
import type { OdooClient } from './client/OdooClient';
import { catchExceptions, MODEL_UNAVAILABLE_ERRORS } from './client/rpcErrors';
import { callMethod } from './orm/callMethod';
import { countRecords } from './orm/searchRecords';

const SHARED_PROBED_FIELDS: ModelFields = { 'ir.attachment': ['datas'], 'res.partner': ['mobile'] };

const probedFieldSchema = z.object({
  type: z.string(),
  string: z.string(),
  selection: z.array(z.tuple([z.string(), z.string()])).optional(),
});

/** Probes the server's models and fields. Returns `null` when it has no Field Service module. */
export async function detectServerProfile(client: OdooClient, userId: number): Promise<ServerProfile | null> {
  const [probes, sharedDescriptions] = await Promise.all([
    Promise.all(ADAPTER_DEFINITIONS.map((definition) => probeAdapterModels(client, definition))),
    probeModels(client, SHARED_PROBED_FIELDS),
  ]);
  const candidates = ADAPTER_DEFINITIONS.flatMap(({ taskModel, detectCapabilities, getAssignmentDomain }, index) => {
    const fieldDescriptions = { ...sharedDescriptions, ...probes[index] };
    const capabilities = detectCapabilities(fieldDescriptions);
    if (!capabilities) return [];
    return {
      profile: { taskModel, fieldDescriptions, ...capabilities },
      domain: getAssignmentDomain(userId),
    };
  });

  // With several Field Service modules installed, the one that holds the user's tasks is in use.
  if (candidates.length > 1) {
    for (const { profile, domain } of candidates) {
      const taskCount = await catchExceptions(
        MODEL_UNAVAILABLE_ERRORS,
        countRecords(client, profile.taskModel, domain),
      );
      if (taskCount) return profile;
    }
  }
  return candidates[0]?.profile ?? null;
}

/** Probes an adapter's other models only when its task model has any of the probed fields. */
async function probeAdapterModels(
  client: OdooClient,
  { taskModel, probedFields }: AdapterDefinition,
): Promise<FieldDescriptions> {
  const { [taskModel]: taskFieldNames = [], ...otherFields } = probedFields;
  const taskFields = await describeExistingFields(client, taskModel, taskFieldNames);
  if (Object.keys(taskFields).length === 0) return {};
  return { [taskModel]: taskFields, ...(await probeModels(client, otherFields)) };
}

async function probeModels(client: OdooClient, probedFields: ModelFields): Promise<FieldDescriptions> {
  const probes = Object.entries(probedFields).map(async ([model, fieldNames]) => {
    return [model, await describeExistingFields(client, model, fieldNames)] as const;
  });
  return Object.fromEntries(await Promise.all(probes));
}

async function describeExistingFields(
  client: OdooClient,
  model: string,
  fieldNames: string[],
): Promise<Record<string, ProbedField>> {
  const call = {
    model,
    method: 'fields_get',
    kwargs: { allfields: fieldNames, attributes: Object.keys(probedFieldSchema.shape) },
  };
  const descriptions = await catchExceptions(
    MODEL_UNAVAILABLE_ERRORS,
    callMethod(client, call, z.record(z.string(), probedFieldSchema)),
  );
  return descriptions ?? {};
}
