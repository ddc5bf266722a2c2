import { fromByteArray } from 'base64-js';

import { ADMINISTRATOR_USER_ID, TECHNICIAN_USER_ID } from '../accounts';
import { listOrderLines, setOrderQuantity } from '../modules/salesOrder';
import { runTransaction, type Environment, type Registry } from '../orm/Environment';
import type { Domain, StoredRecord } from '../orm/Model';
import { getRecord } from '../orm/registry';
import { searchRecords } from '../orm/searchRecords';
import { createRecord, deleteRecord, getContentFieldName, updateRecord } from '../orm/writeRecords';
import type { FieldServiceVariant } from './FieldServiceVariant';
import { editTemplateArch } from './formViewTemplates';
import type { Office } from './Office';
import { convertTimeNotes, isTimeNote } from './timeNotes';

const DEFAULT_TASK_DURATION_MS = 3_600_000;
const TOTP_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

function listRecords(environment: Environment, modelName: string, domain: Domain = []): StoredRecord[] {
  return searchRecords({ ...environment, context: { active_test: false } }, modelName, { domain, order: 'id' });
}

export function createOffice(registry: Registry, variant: FieldServiceVariant): Office {
  const { taskModel, timesheetTaskField } = variant;

  /** Makes each call of `action` one transaction of the administrator. */
  function bindAction<Arguments extends unknown[], Result>(
    action: (environment: Environment, ...actionArguments: Arguments) => Result,
  ): (...actionArguments: Arguments) => Result {
    return (...actionArguments) =>
      runTransaction(registry, ADMINISTRATOR_USER_ID, (environment) => action(environment, ...actionArguments));
  }

  function listMessages(taskId: number): StoredRecord[] {
    return office.listRecords('mail.message', [['res_id', '=', taskId]]).filter(({ model }) => model === taskModel);
  }

  const office: Office = {
    taskModel,
    createRecord: bindAction(createRecord),
    createRecords: bindAction((environment, modelName, valuesList) =>
      valuesList.map((values) => createRecord(environment, modelName, values)),
    ),
    updateRecord: bindAction(updateRecord),
    deleteRecord: bindAction(deleteRecord),
    getRecord: bindAction(getRecord),
    listRecords: bindAction(listRecords),
    addConstraint(modelName, constraint) {
      const constraints = registry.models.get(modelName)?.constraints;
      if (!constraints) throw new RangeError(`unknown modelName ${modelName}`);
      constraints.add(constraint);
      return () => constraints.delete(constraint);
    },
    addWriteListener: (listener) => registry.writeListeners.add(listener),

    createUser({ login, name = login, hasEmployee = true }) {
      const userId = office.createRecord('res.users', { name, login, password: login });
      if (hasEmployee) office.createRecord('hr.employee', { name, user_id: userId });
      return userId;
    },
    enableTotp: (userId) => office.updateRecord('res.users', userId, { totp_secret: TOTP_SECRET }),
    createCustomer: (values) => office.createRecord('res.partner', values),
    createProduct: (values) => office.createRecord('product.product', values),
    createEquipment: bindAction(variant.createEquipment),

    createTask: bindAction((environment, values = {}) => {
      const { name = 'Boiler service', userId = TECHNICIAN_USER_ID, plannedStart = registry.getTime() } = values;
      const { plannedEnd = plannedStart === null ? null : plannedStart + DEFAULT_TASK_DURATION_MS } = values;
      const taskValues = { ...values, customerId: values.customerId ?? null, name, userId, plannedStart, plannedEnd };
      return createRecord(environment, taskModel, variant.convertTaskValues(environment, taskValues));
    }),
    updateTask: bindAction((environment, taskId, values) =>
      updateRecord(environment, taskModel, taskId, variant.convertTaskValues(environment, values)),
    ),
    completeTask: bindAction(variant.completeTask),
    cancelTask: bindAction(variant.cancelTask),
    archiveTask: (taskId) => office.updateRecord(taskModel, taskId, variant.archivalValues),
    deleteTask: (taskId) => office.deleteRecord(taskModel, taskId),
    requireCompletionWizard: (taskId) => office.updateRecord(taskModel, taskId, { x_has_running_timer: true }),
    getTask: bindAction((environment, taskId) =>
      variant.describeTask(environment, getRecord(environment, taskModel, taskId)),
    ),
    listTasks: () => office.listRecords(taskModel).map((task) => office.getTask(task.id)),

    createTemplate: bindAction((environment, { name, fields, arch }) => {
      const templateId = variant.createTemplate(environment, name);
      for (const field of fields) variant.addTemplateField(environment, templateId, field);
      if (arch) editTemplateArch(environment, templateId, () => arch);
      return templateId;
    }),
    addTemplateField: bindAction(variant.addTemplateField),
    removeTemplateField: bindAction(variant.removeTemplateField),
    setTemplateArch: bindAction((environment, templateId, arch) =>
      editTemplateArch(environment, templateId, () => arch),
    ),
    listWorksheets: bindAction(variant.listWorksheets),
    setAnswers: bindAction(variant.setAnswers),

    listTimeEntries: (taskId) => [
      ...(timesheetTaskField ? office.listRecords('account.analytic.line', [[timesheetTaskField, '=', taskId]]) : []),
      ...convertTimeNotes(listMessages(taskId)),
    ],
    listOrderLines: bindAction(listOrderLines),
    setOrderQuantity: bindAction(setOrderQuantity),
    listNotes: (taskId) => listMessages(taskId).filter((message) => !isTimeNote(message)),
    postMessage(taskId, body) {
      const subtype_id = registry.externalIds.get('mail.mt_note')?.id;
      return office.createRecord('mail.message', { model: taskModel, res_id: taskId, body, subtype_id });
    },
    listAttachments: (taskId) =>
      office.listRecords('ir.attachment', [['res_id', '=', taskId]]).filter((file) => file.res_model === taskModel),
    attachDocument: bindAction((environment, taskId, { content, ...values }) =>
      createRecord(environment, 'ir.attachment', {
        ...values,
        res_model: taskModel,
        res_id: taskId,
        [getContentFieldName(environment)]: fromByteArray(content),
      }),
    ),
  };
  return office;
}
