import type { AdapterDefinition } from '../AdapterDefinition';
import type { GatewayContext } from '../GatewayContext';
import { createAnswerReader } from '../models/createAnswerReader';
import { listDeliveredLots } from '../models/lots';
import { createTimeNoteCollection, listTimeNotes } from '../models/timeNotes';
import type { FieldServiceAdapter } from '../OdooGateway';
import { completeShift } from './completeShift';
import { listHistory } from './listHistory';
import { createPropertyWorksheets } from './propertyWorksheets';
import { getAssignmentDomain, listTasks, openTask, readTasks, SHIFT_MODEL } from './shifts';

const WORKSHEET_STORAGE = {
  templateModel: 'worksheet.template',
  definitionField: 'worksheet_properties_definition',
  templateField: 'worksheet_template_id',
  propertiesField: 'worksheet_properties',
};

/** Odoo Enterprise Field Service from saas-19.2, where a task is a Planning shift that has a customer. */
export const planningDefinition: AdapterDefinition = {
  taskModel: SHIFT_MODEL,
  probedFields: {
    [SHIFT_MODEL]: ['name', 'partner_id', 'resource_ids', 'state', 'worksheet_template_id'],
    'stock.lot': ['partner_ids'],
  },
  detectCapabilities({ [SHIFT_MODEL]: fields = {} }) {
    // Planning without Field Service has shifts too, but no state in which they are completed.
    const hasCompletedState = fields.state?.selection?.some(([state]) => state.includes('completed'));
    if (!hasCompletedState || !fields.partner_id || !fields.resource_ids) return null;
    return { editableTaskFields: ['description'], hasSalesOrderRoute: false };
  },
  getAssignmentDomain,
  createAdapter,
};

function createAdapter(context: GatewayContext): FieldServiceAdapter {
  const worksheets = createPropertyWorksheets(context, WORKSHEET_STORAGE);
  const readAnswers = createAnswerReader(worksheets);
  return {
    ...worksheets,
    listTasks: (window) => listTasks(context, window),
    readTasks: (taskIds) => readTasks(context, taskIds),
    openTask: (taskId) => openTask(context, taskId),
    completeTask: (task, timeEntries) => completeShift(context, task, timeEntries),
    listStages: async () => [],
    // Odoo bills the shift's own hours, so a timesheet line for each entry would count them twice.
    timeEntries: createTimeNoteCollection(context),
    listTimeEntries: (taskIds) => listTimeNotes(context, taskIds),
    listHistory: (commercialIds, since, page) => listHistory(context, readAnswers, { commercialIds, since }, page),
    listEquipment: (commercialIds) => listDeliveredLots(context, commercialIds),
  };
}
