import { compact } from 'es-toolkit';
import { z } from 'zod';

import { convertHtmlToText } from '../../domain/html/convertHtmlToText';
import { createTaskId, parseTaskId } from '../../domain/task';
import type { TemplateField, TemplateSection, WorksheetTemplate } from '../../domain/worksheet/template';
import { findProbedField, hasField, type GatewayContext } from '../GatewayContext';
import { getTaskRecordIds } from '../getTaskRecordId';
import { createFailedTemplate, createTemplate, createTemplateField } from '../models/templateBuilders';
import { searchNestedRecords, type Domain, type Specification } from '../orm/searchRecords';
import { allowEmpty, NAME_SPECIFICATION, namedRecord, optionalText } from '../orm/valueSchemas';
import { ORDER_MODEL } from './orders';

export const ACTIVITY_MODEL = 'fsm.activity';
/** The state of an activity that is neither done nor cancelled. The worksheet shows it as no answer. */
export const OPEN_ACTIVITY_STATE = 'todo';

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

/** Selects `fields` of the order's activities, if the module that adds them is installed. */
export function createActivitySpecification(context: GatewayContext, fields: Specification): Specification {
  return hasField(context, ORDER_MODEL, 'order_activity_ids') ? { order_activity_ids: { fields } } : {};
}

function getResolutionField(context: GatewayContext): TemplateField {
  const description = findProbedField(context, ORDER_MODEL, 'resolution');
  const type = description?.type === 'html' ? 'html' : 'multiline';
  return createTemplateField({ key: 'resolution', label: description?.string ?? '', type });
}

/** A template id is the `TaskId` of its order. */
export async function readTemplates(context: GatewayContext, templateIds: string[]): Promise<WorksheetTemplate[]> {
  const taskIds = templateIds.filter((id) => parseTaskId(id).model === ORDER_MODEL);
  const domain: Domain = [['id', 'in', getTaskRecordIds(context, taskIds)]];
  const specification: Specification = {
    name: {},
    template_id: NAME_SPECIFICATION,
    todo: {},
    equipment_ids: NAME_SPECIFICATION,
    ...createActivitySpecification(context, { name: {}, required: {}, sequence: {} }),
  };
  const search = { model: ORDER_MODEL, domain, specification };
  const orders = taskIds.length === 0 ? [] : await searchNestedRecords(context.client, search, checklistSchema);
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
