import type { z } from 'zod';

import type { FieldValues } from '../../domain/field';
import type { Task, TaskId } from '../../domain/task';
import type { OdooClient } from '../client/OdooClient';
import type { RecordCollection, UpdatableRecord } from '../ServerRecord';
import { loadRecords, type LoadRow } from './loadRecords';
import { searchRecords, type Domain } from './searchRecords';
import { deleteRecord, writeRecord } from './writeRecord';

type Cells = LoadRow['cells'];

/** How one of the app's own entity types is stored in a model. */
export interface CollectionDefinition<RecordSchema extends z.ZodObject> {
  model: string;
  /** The fields to read. None of them is relational. */
  recordSchema: RecordSchema;
  decodeValues(record: z.output<RecordSchema>): FieldValues;
  /** Returns the server values that store `changedValues`. `values` is the whole record after the change. */
  encodeValues(change: { taskId: TaskId; changedValues: FieldValues; values: FieldValues }): Cells | Promise<Cells>;
  rewrittenFields?: UpdatableRecord['rewrittenFields'];
  /** Returns the cells that a new record has besides its values, such as its link to `task`. */
  getCreationCells(task: Task): Cells;
  /** Selects the records of a task. After the database is restored from a backup, an id alone can name any record. */
  getTaskDomain(taskId: TaskId): Domain;
}

export function createRecordCollection<RecordSchema extends z.ZodObject>(
  client: OdooClient,
  {
    model,
    recordSchema,
    decodeValues,
    encodeValues,
    rewrittenFields,
    getCreationCells,
    getTaskDomain,
  }: CollectionDefinition<RecordSchema>,
): RecordCollection {
  const specification = Object.fromEntries(Object.keys(recordSchema.shape).map((fieldName) => [fieldName, {}]));
  return {
    async createRecords(records) {
      const rows = records.map(async ({ id, task, values }) => ({
        id,
        cells: {
          ...getCreationCells(task),
          ...(await encodeValues({ taskId: task.id, changedValues: values, values })),
        },
      }));
      return loadRecords(client, model, await Promise.all(rows));
    },

    async openRecord(taskId, serverId) {
      const domain: Domain = [['id', '=', serverId], ...getTaskDomain(taskId)];
      const [record] = await searchRecords(client, { model, domain }, recordSchema);
      if (!record) return null;
      const readValues = decodeValues(record);
      return {
        serverId,
        values: readValues,
        rewrittenFields,
        async updateRecord(changedValues) {
          const values = await encodeValues({ taskId, changedValues, values: { ...readValues, ...changedValues } });
          return decodeValues(await writeRecord(client, { model, serverId, values, specification }, recordSchema));
        },
        deleteRecord: () => deleteRecord(client, model, serverId),
      };
    },
  };
}
