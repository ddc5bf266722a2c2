import type { TaskId } from '../../domain/task';
import type { GatewayContext } from '../GatewayContext';
import type { ServerRecord } from '../ServerRecord';
import { decodeRecord, encodeValues } from './recordCodec';
import { createSpecification, rawRecordSchema, type RecordMapping } from './RecordMapping';
import { searchNestedRecords } from './searchNestedRecords';
import type { Domain } from './searchRecords';
import { deleteRecord, writeRecord } from './writeRecord';

/** Opens the oldest record that matches `domain`. The files that an update sends are those of `taskId`. */
export async function openMappedRecord(
  context: GatewayContext,
  taskId: TaskId,
  mapping: RecordMapping,
  domain: Domain,
): Promise<ServerRecord | null> {
  const { client } = context;
  const { model, fields } = mapping;
  const specification = createSpecification(fields);
  const [record] = await searchNestedRecords(client, { model, domain, specification, order: 'id' }, rawRecordSchema);
  if (!record) return null;

  const serverId = record.id;
  return {
    serverId,
    values: await decodeRecord(context, mapping, record),
    async updateRecord(changedValues) {
      const values = await encodeValues(context, taskId, fields, changedValues);
      const savedRecord = await writeRecord(client, { model, serverId, values, specification }, rawRecordSchema);
      return decodeRecord(context, mapping, savedRecord);
    },
    deleteRecord: () => deleteRecord(client, model, serverId),
  };
}
