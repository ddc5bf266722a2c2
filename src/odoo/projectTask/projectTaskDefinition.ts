import type { AdapterDefinition } from '../AdapterDefinition';
import type { GatewayContext } from '../GatewayContext';
import { createAnswerReader } from '../models/createAnswerReader';
import { listDeliveredLots } from '../models/lots';
import { createTimesheetCollection, listTimesheets } from '../models/timesheets';
import type { FieldServiceAdapter } from '../OdooGateway';
import { listHistory } from './listHistory';
import { listStages } from './listStages';
import { readTemplates } from './readTemplates';
import {
  completeTask,
  getAssignmentDomain,
  listTasks,
  openTask,
  readTasks,
  TASK_MODEL,
  TASK_TEMPLATE_FLAGS,
  WORKSHEET_FIELDS,
} from './tasks';
import { listWorksheets, openWorksheet } from './worksheets';

/** Odoo Enterprise Field Service up to saas-19.1, where a task is a `project.task` with `is_fsm`. */
export const projectTaskDefinition: AdapterDefinition = {
  taskModel: TASK_MODEL,

  probedFields: {
    [TASK_MODEL]: ['is_fsm', ...WORKSHEET_FIELDS, ...TASK_TEMPLATE_FLAGS],
    'product.product': ['fsm_quantity'],
    'stock.lot': ['partner_ids'],
  },

  detectCapabilities({ [TASK_MODEL]: taskFields = {}, 'product.product': productFields = {} }) {
    if (!taskFields.is_fsm) return null;
    const hasSignature = taskFields.worksheet_signature && taskFields.worksheet_signed_by;
    return {
      editableTaskFields: hasSignature ? ['description', 'stage', 'signature'] : ['description', 'stage'],
      hasSalesOrderRoute: 'fsm_quantity' in productFields,
    };
  },

  getAssignmentDomain,

  createAdapter,
};

function createAdapter(context: GatewayContext): FieldServiceAdapter {
  const adapter: FieldServiceAdapter = {
    listTasks: (window) => listTasks(context, window),
    readTasks: (taskIds) => readTasks(context, taskIds),
    openTask: (taskId, fieldKeys) => openTask(context, taskId, fieldKeys),
    completeTask: (task) => completeTask(context, task),
    listStages: () => listStages(context.client),
    readTemplates: (templateIds, storedTemplates) => readTemplates(context, templateIds, storedTemplates),
    listWorksheets: (template, taskIds) => listWorksheets(context, template, taskIds),
    openWorksheet: (taskId, template, getInitialAnswers) => openWorksheet(context, taskId, template, getInitialAnswers),
    timeEntries: createTimesheetCollection(context, 'task_id'),
    listTimeEntries: (taskIds) => listTimesheets(context, 'task_id', taskIds),
    listHistory: (commercialIds, since, page) => listHistory(context, readAnswers, { commercialIds, since }, page),
    listEquipment: (commercialIds) => listDeliveredLots(context, commercialIds),
  };
  const readAnswers = createAnswerReader(adapter);
  return adapter;
}
