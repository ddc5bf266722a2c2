import { mapValues, pick } from 'es-toolkit';

import { listNotes } from '../../../src/database/notes';
import { getTaskWork } from '../../../src/database/taskWork';
import type { FieldValues } from '../../../src/domain/field';
import type { Note } from '../../../src/domain/note';
import type { TaskWork } from '../../../src/domain/report/taskWork';
import type { TaskId } from '../../../src/domain/task';
import type { TaskRecord } from '../../../src/domain/taskRecord';
import { listTemplateFields } from '../../../src/domain/worksheet/template';
import type { Phone, World } from '../world/World';
import type { RecordState } from './ReferenceModel';
import { convertPhoneValue, getFieldName, getTaskIdentity } from './values';

/** `entityId` is the record's id on this phone. */
export type ShownRecord = RecordState & { entityId: string };

/** What the screens of one task show. `records` has the same in the terms of the reference model. */
export interface TaskScreens extends TaskWork {
  notes: Note[];
  records: ShownRecord[];
}

export async function readTaskScreens({ company, model }: World, phone: Phone, taskId: TaskId): Promise<TaskScreens> {
  const { clock, database } = phone.appProcess.services;
  const work = await getTaskWork(database, taskId, clock.getTime());
  const notes = await listNotes(database, taskId);
  const { attachments, task, timeEntries, worksheet } = work;
  const fields = worksheet.template ? listTemplateFields(worksheet.template).filter((field) => field.isWritable) : [];
  const rowModel = fields.find(({ type }) => type === 'one2many')?.relation;
  const timeModel = company.variant === 'planning' ? 'mail.message' : 'account.analytic.line';

  function describeRecord(kind: RecordState['kind'], modelName: string, record: TaskRecord, values: FieldValues) {
    const key = model.recordKeys.get(record.id) ?? model.recordKeys.get(`${modelName},${record.serverId}`) ?? record.id;
    // A pulled record has another UUID on each phone.
    model.recordKeys.set(record.id, key);
    return {
      kind,
      key,
      taskId,
      entityId: record.id,
      values: { exists: true, ...mapValues(values, convertPhoneValue) },
    };
  }

  const taskValues = mapValues(pick(task, ['status', 'stage', 'description', 'signature']), convertPhoneValue);
  const answers = fields
    .filter(({ type }) => type !== 'one2many')
    .map((field) => [getFieldName(field), convertPhoneValue(worksheet.values[field.key])]);
  const records = [
    { ...getTaskIdentity('task', taskId), entityId: taskId, values: taskValues },
    { ...getTaskIdentity('worksheet', taskId), entityId: worksheet.worksheetId, values: Object.fromEntries(answers) },
    ...(rowModel ? worksheet.rows.map((row) => describeRecord('worksheetRow', rowModel, row, row.values)) : []),
    ...timeEntries
      .filter(({ isRunning }) => !isRunning)
      .map((entry) =>
        describeRecord('timeEntry', timeModel, entry, pick(entry, ['date', 'hours', 'description', 'isTravel'])),
      ),
    ...notes.map((note) => describeRecord('note', 'mail.message', note, pick(note, ['text']))),
    ...attachments.map((file) => describeRecord('attachment', 'ir.attachment', file, pick(file, ['file', 'caption']))),
  ];
  return { ...work, notes, records };
}
