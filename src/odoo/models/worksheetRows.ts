import { isEqual } from 'es-toolkit';

import type { Choice, FieldValues } from '../../domain/field';
import type { TemplateField } from '../../domain/worksheet/template';
import type { GatewayContext } from '../GatewayContext';
import { encodeValue } from '../orm/fieldCodec';
import { loadRecords, type LoadRow } from '../orm/loadRecords';
import { openMappedRecord } from '../orm/openMappedRecord';
import type { RecordCollection } from '../ServerRecord';

/** Consecutive rows that share their `default_<field>` context keys, and so can share a request. */
interface RowBatch {
  defaults: Record<string, unknown>;
  rows: LoadRow[];
}

export function createWorksheetRowCollection(
  context: GatewayContext,
  { key, relation: model, inverseKey, columns = [] }: TemplateField,
  worksheetServerId: number,
): RecordCollection {
  if (!model || !inverseKey) throw new RangeError(`field ${key} has relation ${model} and inverseKey ${inverseKey}`);
  const fields = columns.filter((column) => column.isWritable);
  return {
    async createRecords(records) {
      const batches: RowBatch[] = [];
      for (const { id, values } of records) {
        const { cells, defaults } = encodeRow(fields, values);
        const row = { id, cells: { ...cells, [`${inverseKey}/.id`]: worksheetServerId } };
        const lastBatch = batches.at(-1);
        if (lastBatch && isEqual(lastBatch.defaults, defaults)) lastBatch.rows.push(row);
        else batches.push({ defaults, rows: [row] });
      }

      const serverIds: number[] = [];
      for (const { rows, defaults } of batches)
        serverIds.push(...(await loadRecords(context.client, model, rows, defaults)));
      return serverIds;
    },
    openRecord: (taskId, serverId) =>
      openMappedRecord(context, taskId, { model, fields }, [
        ['id', '=', serverId],
        [inverseKey, '=', worksheetServerId],
      ]),
  };
}

/** `load` matches a selection cell against labels too, and can store another option. A context default is exact. */
function encodeRow(fields: TemplateField[], values: FieldValues): Pick<LoadRow, 'cells'> & Pick<RowBatch, 'defaults'> {
  const cells: LoadRow['cells'] = {};
  const defaults: RowBatch['defaults'] = {};
  for (const { key, type, defaultValue } of fields) {
    const { [key]: value = defaultValue } = values;
    if (type === 'selection') defaults[`default_${key}`] = value ?? false;
    else if (type === 'many2many') cells[`${key}/.id`] = ((value ?? []) as Choice[]).map(({ id }) => id).join(',');
    else if (type === 'many2one') cells[`${key}/.id`] = (value as Choice | null)?.id ?? false;
    else if (type === 'boolean') cells[key] = value ? 1 : 0;
    else cells[key] = encodeValue(type, value) as string | number | false;
  }
  return { cells, defaults };
}
