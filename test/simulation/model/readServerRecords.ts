import { pickBy } from 'es-toolkit';

import type { StoredRecord } from '../../../dev/odoo-server/orm/Model';
import { createTaskId, type TaskId } from '../../../src/domain/task';
import { DISPATCHER_QUANTITY_UNIT, type Company } from '../world/company';
import type { World } from '../world/World';
import type { ServerRecordState, Value, Values } from './ReferenceModel';
import { computeChecksum, getPartIdentity, getTaskIdentity, removeMarkup } from './values';

type ServerTask = ReturnType<Company['office']['getTask']>;

function convertServerValue(field: string, value: unknown): Value {
  if (typeof value !== 'string') return (value as Value) || null;
  return /(signature|image)$/.test(field)
    ? computeChecksum(Buffer.from(value.replace(/^data:.*,/, ''), 'base64'))
    : removeMarkup(value);
}

function convertTimesheet({ date, name, unit_amount: hours }: StoredRecord): Values {
  const [, travelPrefix, description] = /^(\[Travel\] ?)?\/?(.*)$/.exec(String(name)) ?? [];
  return {
    date: String(date),
    hours: Number(hours),
    description: description || null,
    isTravel: !!travelPrefix || null,
  };
}

function readAnswers({ office, templates, variant }: Company, task: ServerTask): Values {
  // Of two worksheets for one template, the older one counts.
  const storedAnswers = Object.assign({}, ...office.listWorksheets(task.id).toReversed());
  // A replaced form view template keeps its worksheet. Properties and activities exist for one template only.
  const fields = templates
    .filter(({ id }) => variant === 'task' || id === task.templateId)
    .flatMap(({ fieldNames }) => fieldNames.filter((field) => !field.endsWith('table')));
  if (variant === 'oca') fields.push('resolution');
  return Object.fromEntries(fields.map((field) => [field, convertServerValue(field, storedAnswers[field])]));
}

function readOrderLines({ office, productIds }: Company, task: ServerTask, taskId: TaskId): ServerRecordState[] {
  const lines = office.listOrderLines(task.id);
  return [...productIds].flatMap(([code, productId]) => {
    const quantity = lines.find((line) => line.product_id === productId)?.product_uom_qty;
    if (typeof quantity !== 'number') return [];
    const technicianQuantity = quantity % DISPATCHER_QUANTITY_UNIT;
    const values = pickBy(
      { technicianQuantity, dispatcherQuantity: quantity - technicianQuantity },
      (share) => share > 0,
    );
    return { ...getPartIdentity(taskId, code), values };
  });
}

function readCreatedRecords({ company, model }: World, task: ServerTask, taskId: TaskId): ServerRecordState[] {
  const { office, rowModels, variant } = company;

  function describeRecord(kind: ServerRecordState['kind'], modelName: string, record: StoredRecord, values: Values) {
    const reference = `${modelName},${record.id}`;
    const origin = { modelName, serverId: record.id, creatorId: Number(record.create_uid ?? record.user_id) };
    const key = model.recordKeys.get(reference) ?? reference;
    return { kind, key, taskId, origin, values: { exists: true, ...values } };
  }

  const timeModel = variant === 'planning' ? 'mail.message' : 'account.analytic.line';
  return [
    ...office
      .listTimeEntries(task.id)
      .map((line) => describeRecord('timeEntry', timeModel, line, convertTimesheet(line))),
    ...office
      .listNotes(task.id)
      .map((note) => describeRecord('note', 'mail.message', note, { text: removeMarkup(String(note.body)) })),
    ...office
      .listAttachments(task.id)
      .filter((file) => !file.res_field)
      .map((file) => {
        const values = { file: file.checksum as Value, caption: convertServerValue('caption', file.description) };
        return describeRecord('attachment', 'ir.attachment', file, values);
      }),
    ...rowModels.flatMap((rowModel) =>
      office
        .listRecords(rowModel, [['x_parent_id.x_project_task_id', '=', task.id]])
        .map((row) =>
          describeRecord('worksheetRow', rowModel, row, { x_cell: convertServerValue('x_cell', row.x_cell) }),
        ),
    ),
  ];
}

/** Reads Odoo as the office sees it, without any of the app's code. */
export function readServerRecords(world: World): ServerRecordState[] {
  const { company } = world;
  return company.office.listTasks().flatMap((task) => {
    const taskId = createTaskId(company.office.taskModel, task.id);
    const values = {
      status: task.status,
      stage: task.stageName,
      description: convertServerValue('description', task.description),
      signature: convertServerValue('signature', task.signature),
      templateFields: company.templates.find(({ id }) => id === task.templateId)?.fieldNames.join(),
    };
    return [
      { ...getTaskIdentity('task', taskId), values },
      { ...getTaskIdentity('worksheet', taskId), values: readAnswers(company, task) },
      ...readOrderLines(company, task, taskId),
      ...readCreatedRecords(world, task, taskId),
    ];
  });
}
