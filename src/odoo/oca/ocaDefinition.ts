import { once } from 'es-toolkit';

import type { AdapterDefinition } from '../AdapterDefinition';
import type { GatewayContext } from '../GatewayContext';
import { createAnswerReader } from '../models/createAnswerReader';
import type { FieldServiceAdapter } from '../OdooGateway';
import { createWorksheetLister, openWorksheet } from './checklistAnswers';
import { ACTIVITY_MODEL, readTemplates } from './checklistTemplates';
import { listEquipment } from './listEquipment';
import { listHistory } from './listHistory';
import { completeTask, getAssignmentDomain, listTasks, openTask, ORDER_MODEL, readTasks } from './orders';
import { findCancelledStageId, listStages } from './stages';
import { createTimeEntryCollection, listTimeEntries, TIMESHEET_ORDER_FIELD } from './timeEntries';

/** OCA's `fieldservice` 17.0 to 19.0, where a task is an `fsm.order`. Each of its companion modules is optional. */
export const ocaDefinition: AdapterDefinition = {
  taskModel: ORDER_MODEL,
  probedFields: {
    [ORDER_MODEL]: [
      'description',
      'equipment_ids',
      'location_directions',
      'order_activity_ids',
      'project_id',
      'resolution',
      'signature',
      'todo',
    ],
    [ACTIVITY_MODEL]: ['state'],
    'account.analytic.line': [TIMESHEET_ORDER_FIELD],
    'fsm.equipment': ['lot_id'],
  },
  detectCapabilities({ [ORDER_MODEL]: orderFields }) {
    if (!orderFields) return null;
    return {
      editableTaskFields: orderFields.signature ? ['description', 'stage', 'signature'] : ['description', 'stage'],
      hasSalesOrderRoute: false,
    };
  },
  getAssignmentDomain,
  createAdapter,
};

function createAdapter(gatewayContext: GatewayContext): FieldServiceAdapter {
  const context = { ...gatewayContext, findCancelledStageId: once(() => findCancelledStageId(gatewayContext.client)) };
  const adapter: FieldServiceAdapter = {
    listTasks: (window) => listTasks(context, window),
    readTasks: (taskIds) => readTasks(context, taskIds),
    openTask: (taskId, fieldKeys) => openTask(context, taskId, fieldKeys),
    completeTask: (task) => completeTask(context, task),
    listStages: () => listStages(context.client),
    readTemplates: (templateIds) => readTemplates(context, templateIds),
    listWorksheets: createWorksheetLister(context),
    openWorksheet: (taskId) => openWorksheet(context, taskId),
    timeEntries: createTimeEntryCollection(context),
    listTimeEntries: (taskIds) => listTimeEntries(context, taskIds),
    listHistory: (commercialIds, since, page) =>
      listHistory(context, createAnswerReader(adapter), { commercialIds, since }, page),
    listEquipment: (commercialIds) => listEquipment(context, commercialIds),
  };
  return adapter;
}
