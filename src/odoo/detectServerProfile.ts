import { mapValues, union } from 'es-toolkit';
import { z } from 'zod';

import type { ProbedField, ServerProfile } from '../domain/account';
import type { FieldDescriptions, ModelFields } from './AdapterDefinition';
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
  const fieldDescriptions = await probeModelFields(client);
  const modelFields = mapValues(fieldDescriptions, (descriptions) => Object.keys(descriptions));
  const candidates = ADAPTER_DEFINITIONS.flatMap(({ taskModel, detectCapabilities, getAssignmentDomain }) => {
    const capabilities = detectCapabilities(modelFields, fieldDescriptions);
    if (!capabilities) return [];
    return {
      profile: { taskModel, modelFields, fieldDescriptions, ...capabilities },
      domain: getAssignmentDomain(userId),
    };
  });

  // With several Field Service modules installed, the one that holds the user's jobs is in use.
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

async function probeModelFields(client: OdooClient): Promise<FieldDescriptions> {
  const probedFields = { ...SHARED_PROBED_FIELDS };
  for (const definition of ADAPTER_DEFINITIONS) {
    for (const [model, fieldNames] of Object.entries(definition.probedFields)) {
      probedFields[model] = union(probedFields[model] ?? [], fieldNames);
    }
  }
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
