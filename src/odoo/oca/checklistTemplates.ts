import { compact, omit } from 'es-toolkit';
import { z } from 'zod';

import { convertHtmlToText } from '../../domain/html/convertHtmlToText';
import { createTaskId, parseTaskId, type TaskId } from '../../domain/task';
import type { TemplateField, TemplateSection, WorksheetTemplate } from '../../domain/worksheet/template';
import { ACCESS_ERROR, catchExceptions } from '../client/rpcErrors';
import { findProbedField, hasField, type GatewayContext } from '../GatewayContext';
import { getTaskRecordIds } from '../getTaskRecordId';
import { createFailedTemplate, createTemplate, createTemplateField } from '../models/templateBuilders';
import { searchNestedRecords } from '../orm/searchNestedRecords';
import type { Domain, Specification } from '../orm/searchRecords';
import { allowEmpty, NAME_SPECIFICATION, namedRecord, optionalText } from '../orm/valueSchemas';
import { ORDER_MODEL } from './orders';

export const ACTIVITY_MODEL = 'fsm.activity';
/** The state of an activity that is neither done nor cancelled. The worksheet shows it as no answer. */
export const OPEN_ACTIVITY_STATE = 'todo';

const CHECKLIST_SPECIFICATION: Specification = {
  name: {},
  template_id: NAME_SPECIFICATION,
  todo: {},
  equipment_ids: NAME_SPECIFICATION,
  order_activity_ids: { fields: { name: {}, required: {}, sequence: {} } },
};
const activitySchema = z.object({ id: z.number(), name: z.string(), required: z.boolean(), sequence: z.number() });
const checklistSchema = z.object({
  id: z.number(),
  name: z.string(),
  template_id: allowEmpty(namedRecord),
  todo: optionalText,
  equipment_ids: z.array(namedRecord),
  order_activity_ids: z.array(activitySchema).default([]),
});

export function getActivityKey(activityId: number): string {
  return `activity_${activityId}`;
}

/** Reads orders. It leaves out `order_activity_ids` when that module is absent or the user may not read activities. */
export async function searchChecklists<Order>(
  context: GatewayContext,
  taskIds: TaskId[],
  specification: Specification,
  orderSchema: z.ZodType<Order>,
): Promise<Order[]> {
  if (taskIds.length === 0) return [];
  const domain: Domain = [['id', 'in', getTaskRecordIds(context, taskIds)]];
  const search = { model: ORDER_MODEL, domain, specification, htmlField: 'todo' };
  if (hasField(context, ORDER_MODEL, 'order_activity_ids')) {
    const orders = await catchExceptions([ACCESS_ERROR], searchNestedRecords(context.client, search, orderSchema));
    if (orders) return orders;
  }
  const reducedSearch = { ...search, specification: omit(specification, ['order_activity_ids']) };
  return searchNestedRecords(context.client, reducedSearch, orderSchema);
}

function getResolutionField(context: GatewayContext): TemplateField {
  const description = findProbedField(context, ORDER_MODEL, 'resolution');
  const type = description?.type === 'html' ? 'html' : 'multiline';
  return createTemplateField({ key: 'resolution', label: description?.string ?? '', type });
}

/** A template id is the `TaskId` of its order. */
export async function readTemplates(context: GatewayContext, templateIds: string[]): Promise<WorksheetTemplate[]> {
  const taskIds = templateIds.filter((id) => parseTaskId(id).model === ORDER_MODEL);
  const orders = await searchChecklists(context, taskIds, CHECKLIST_SPECIFICATION, checklistSchema);
  const ordersById = new Map(orders.map((order) => [createTaskId(ORDER_MODEL, order.id), order]));

  return Promise.all(
    templateIds.map(async (id) => {
      const order = ordersById.get(id);
      if (!order) return createFailedTemplate(id, `templateId ${id} is not a readable ${ORDER_MODEL}`);
      const name = order.template_id?.name ?? order.name;
      return createTemplate(context, { id, name }, { sections: createSections(context, order) });
    }),
  );
}

function createSections(context: GatewayContext, order: z.infer<typeof checklistSchema>): TemplateSection[] {
  function createSection(fieldName: string, fields: TemplateField[], text?: string): TemplateSection | null {
    if (fields.length === 0 && !text) return null;
    const texts = text ? [{ text, invisible: false, isWarning: false, fieldIndex: 0 }] : [];
    return { title: findProbedField(context, ORDER_MODEL, fieldName)?.string ?? null, invisible: false, fields, texts };
  }

  return compact([
    createSection('todo', [], convertHtmlToText(order.todo ?? '')),
    createSection('equipment_ids', [], order.equipment_ids.map((equipment) => equipment.name).join('\n')),
    createSection('order_activity_ids', createActivityFields(context, order.order_activity_ids)),
    { title: null, invisible: false, fields: [getResolutionField(context)] },
  ]);
}

/** As in Odoo, a required activity blocks completion until it is done or cancelled. */
function createActivityFields(context: GatewayContext, activities: z.infer<typeof activitySchema>[]): TemplateField[] {
  const options = (findProbedField(context, ACTIVITY_MODEL, 'state')?.selection ?? [])
    .filter(([state]) => state !== OPEN_ACTIVITY_STATE)
    .map(([id, name]) => ({ id, name }));
  return [...activities]
    .sort((left, right) => left.sequence - right.sequence || left.id - right.id)
    .map(({ id, name, required }) =>
      createTemplateField({
        key: getActivityKey(id),
        label: name,
        type: 'selection',
        widget: 'badge',
        options,
        required,
      }),
    );
}
