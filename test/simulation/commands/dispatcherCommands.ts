import type { Office } from '../../../dev/odoo-server/office/Office';
import { createTaskId } from '../../../src/domain/task';
import type { ReferenceModel, ServerRecordState } from '../model/ReferenceModel';
import { createUniqueNumber, createUniqueText } from '../model/values';
import { selectItem } from '../selectItem';
import type { Selection } from '../Week';
import {
  assignTask,
  ASSIGNMENTS,
  createTask,
  DISPATCHER_QUANTITY_UNIT,
  type Company,
  type Template,
} from '../world/company';

/** The dispatcher, with one task open in Odoo. */
interface Dispatcher extends Selection {
  company: Company;
  office: Office;
  model: ReferenceModel;
  task: ReturnType<Office['getTask']>;
}

function getTemplate({ company, task }: Dispatcher): Template {
  return company.templates.find(({ id }) => id === task.templateId);
}

function selectRecord({ itemIndex, model, office, task }: Dispatcher, kinds: ServerRecordState['kind'][]) {
  const taskId = createTaskId(office.taskModel, task.id);
  const { records } = model.commits.at(-1);
  return selectItem(
    records.filter((record) => record.taskId === taskId && kinds.includes(record.kind)),
    itemIndex,
  )?.origin;
}

function createCorrection({ model, office }: Dispatcher, { modelName, serverId }: ServerRecordState['origin']) {
  switch (modelName) {
    case 'account.analytic.line':
      return { unit_amount: createUniqueNumber(model) };
    case 'mail.message': {
      const { body } = office.getRecord(modelName, serverId);
      return { body: String(body).replace(/[\d.]+ h/, `${createUniqueNumber(model)} h`) };
    }
    case 'ir.attachment':
      return { description: createUniqueText(model) };
    default:
      return { x_cell: createUniqueText(model) };
  }
}

export const DISPATCHER_COMMANDS = {
  editDescription({ model, office, task }) {
    office.updateTask(task.id, { description: `<p>${createUniqueText(model)}</p>` });
  },
  changeStage({ company, office, optionIndex, task }) {
    if (company.variant === 'planning') return;
    office.updateTask(task.id, { stageName: selectItem(['Planned', 'In Progress', 'New'], optionIndex) });
  },
  saveAnswer(dispatcher) {
    const { company, itemIndex, model, office, optionIndex, task } = dispatcher;
    const field = selectItem(
      getTemplate(dispatcher).fieldNames.filter((name) => /(text|number)$/.test(name)),
      itemIndex,
    );
    if (company.variant === 'oca') {
      const resolution = `<p>${createUniqueText(model)}</p>`;
      office.setAnswers(task.id, selectItem([{ resolution }, { [field]: 'done' }, { [field]: 'cancel' }], optionIndex));
    } else if (field) {
      office.setAnswers(task.id, {
        [field]: field.endsWith('text') ? createUniqueText(model) : model.getNextSequence(),
      });
    }
  },
  correctRecord(dispatcher) {
    const origin = selectRecord(dispatcher, ['timeEntry', 'worksheetRow', 'attachment']);
    if (origin) dispatcher.office.updateRecord(origin.modelName, origin.serverId, createCorrection(dispatcher, origin));
  },
  deleteRecord(dispatcher) {
    const origin = selectRecord(dispatcher, ['timeEntry', 'worksheetRow']);
    if (origin) dispatcher.office.deleteRecord(origin.modelName, origin.serverId);
  },
  orderProduct({ company, itemIndex, office, task }) {
    if (company.variant !== 'task') return;
    const productId = selectItem([...company.productIds.values()], itemIndex);
    const line = office.listOrderLines(task.id).find((candidate) => candidate.product_id === productId);
    office.setOrderQuantity(task.id, productId, Number(line?.product_uom_qty ?? 0) + DISPATCHER_QUANTITY_UNIT);
  },
  postDocument({ model, office, task }) {
    const text = createUniqueText(model);
    office.postMessage(task.id, `<p>${text}</p>`);
    office.attachDocument(task.id, { name: 'manual.pdf', content: new TextEncoder().encode(text) });
  },

  addField(dispatcher) {
    const template = getTemplate(dispatcher);
    const name = `x_added${dispatcher.model.getNextSequence()}_text`;
    const isRequired = dispatcher.optionIndex % 3 === 2;
    dispatcher.office.addTemplateField(template.id, { name, label: name, type: 'char', isRequired });
    template.fieldNames.push(name);
  },
  removeField(dispatcher) {
    const { id, fieldNames } = getTemplate(dispatcher);
    const [name] = fieldNames.splice(dispatcher.itemIndex % fieldNames.length, 1);
    if (name) dispatcher.office.removeTemplateField(id, name);
  },
  replaceTemplate({ company, office, task }) {
    // An OCA order keeps its activities when its template changes.
    if (company.variant === 'oca') return;
    office.updateTask(task.id, { templateId: company.templates.find(({ id }) => id !== task.templateId).id });
  },

  createTask: ({ company, optionIndex }) => createTask(company, selectItem(ASSIGNMENTS, optionIndex)),
  reassignTask({ company, optionIndex, task }) {
    if (company.assignees.has(task.id)) assignTask(company, task.id, selectItem(ASSIGNMENTS, optionIndex));
  },
  completeTask({ office, task }) {
    if (task.status === 'open') office.completeTask(task.id);
  },
  cancelTask({ company, office, task }) {
    office.cancelTask(task.id);
    // A shift has no cancelled state, so the office unpublishes it.
    if (company.variant === 'planning') company.assignees.delete(task.id);
  },
  archiveTask({ company, office, task }) {
    if (company.variant === 'oca') assignTask(company, task.id, []);
    office.archiveTask(task.id);
    company.assignees.delete(task.id);
  },
  deleteTask({ company, office, task }) {
    office.deleteTask(task.id);
    company.assignees.delete(task.id);
  },
} satisfies Record<string, (dispatcher: Dispatcher) => void>;

export type DispatcherCommandName = keyof typeof DISPATCHER_COMMANDS;
