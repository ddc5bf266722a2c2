import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { OdooClient } from '../client/OdooClient';
import { INCLUDE_ARCHIVED, searchRecords } from './searchRecords';

/** Returns the `name` of each readable record, by id. */
export async function readRecordNames(client: OdooClient, model: string, ids: number[]): Promise<Map<number, string>> {
  if (ids.length === 0) return new Map();
  const records = await searchRecords(
    client,
    { model, domain: [['id', 'in', uniq(ids)]], context: INCLUDE_ARCHIVED },
    z.object({ id: z.number(), name: z.string() }),
  );
  return new Map(records.map(({ id, name }) => [id, name]));
}
