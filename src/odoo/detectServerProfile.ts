import { union } from 'es-toolkit';
import { z } from 'zod';

import type { ServerProfile } from '../domain/account';
import type { ModelFields } from './AdapterDefinition';
import { ADAPTER_DEFINITIONS } from './adapterDefinitions';
import type { OdooClient } from './client/OdooClient';
import { catchExceptions, MODEL_UNAVAILABLE_ERRORS } from './client/rpcErrors';
import { callMethod } from './orm/callMethod';
import { countRecords } from './orm/searchRecords';

const SHARED_PROBED_FIELDS: ModelFields = { 'ir.attachment': ['datas'], 'res.partner': ['mobile'] };

/** Probes the server's models and fields. Returns `null` when it has no Field Service module. */
export async function detectServerProfile(client: OdooClient, userId: number): Promise<ServerProfile | null> {
  const modelFields = await probeModelFields(client);
  const candidates = ADAPTER_DEFINITIONS.flatMap(({ taskModel, detectCapabilities, getAssignmentDomain }) => {
    const capabilities = detectCapabilities(modelFields);
    if (!capabilities) return [];
    return { profile: { taskModel, modelFields, ...capabilities }, domain: getAssignmentDomain(userId) };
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

async function probeModelFields(client: OdooClient): Promise<ModelFields> {
  const probedFields = { ...SHARED_PROBED_FIELDS };
  for (const definition of ADAPTER_DEFINITIONS) {
    for (const [model, fieldNames] of Object.entries(definition.probedFields)) {
      probedFields[model] = union(probedFields[model] ?? [], fieldNames);
    }
  }
  const probes = Object.entries(probedFields).map(async ([model, fieldNames]) => {
    return [model, await listExistingFields(client, model, fieldNames)] as const;
  });
  return Object.fromEntries(await Promise.all(probes));
}

async function listExistingFields(client: OdooClient, model: string, fieldNames: string[]): Promise<string[]> {
  const call = { model, method: 'fields_get', kwargs: { allfields: fieldNames, attributes: ['type'] } };
  const descriptions = await catchExceptions(MODEL_UNAVAILABLE_ERRORS, callMethod(client, call, z.looseObject({})));
  return Object.keys(descriptions ?? {});
}
