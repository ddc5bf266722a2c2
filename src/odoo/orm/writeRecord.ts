import { z } from 'zod';

import type { OdooClient } from '../client/OdooClient';
import { parseResponseValue } from '../client/parseResponseValue';
import { catchExceptions, MISSING_ERROR } from '../client/rpcErrors';
import { callMethod } from './callMethod';
import { INCLUDE_ARCHIVED, type Specification } from './searchRecords';

/** The context that stops Odoo from resizing an image, which would change its checksum. */
export const KEEP_IMAGES_UNCHANGED = { image_no_postprocess: true };

export interface RecordWrite {
  model: string;
  serverId: number;
  values: Record<string, unknown>;
  /** The fields to read back. */
  specification: Specification;
}

/** Writes `values` and reads the record back in the same transaction. A binary field comes back as its size. */
export async function writeRecord<RecordSchema extends z.ZodType>(
  client: OdooClient,
  { model, serverId, values, specification }: RecordWrite,
  recordSchema: RecordSchema,
): Promise<z.output<RecordSchema>> {
  const context = { ...INCLUDE_ARCHIVED, ...KEEP_IMAGES_UNCHANGED };
  const [record] = await callMethod(
    client,
    { model, method: 'web_save', args: [[serverId], values], kwargs: { specification }, context },
    z.array(z.unknown()),
  );
  return parseResponseValue(recordSchema, record);
}

/** Does nothing when the record is already deleted. */
export async function deleteRecord(client: OdooClient, model: string, serverId: number): Promise<void> {
  await catchExceptions(
    [MISSING_ERROR],
    callMethod(client, { model, method: 'unlink', args: [[serverId]] }, z.unknown()),
  );
}
