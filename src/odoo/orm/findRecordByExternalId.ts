import { z } from 'zod';

import type { OdooClient } from '../client/OdooClient';
import { catchExceptions, VALUE_ERROR } from '../client/rpcErrors';
import { callMethod } from './callMethod';
import { allowEmpty } from './valueSchemas';

/** Finds the record with the external id `<module>.<name>`. A deleted and an unreadable record both give `null`. */
export async function findRecordByExternalId(
  client: OdooClient,
  module: string,
  name: string,
): Promise<{ model: string; id: number } | null> {
  const call = { model: 'ir.model.data', method: 'check_object_reference', args: [module, name] };
  const request = callMethod(client, call, z.tuple([z.string(), allowEmpty(z.number())]));
  const [model, id] = (await catchExceptions([VALUE_ERROR], request)) ?? [];
  return model && id ? { model, id } : null;
}
