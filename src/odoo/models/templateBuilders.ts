import type { FieldDefinition } from '../../domain/field';
import type { TemplateField, TemplateLayout, WorksheetTemplate } from '../../domain/worksheet/template';
import { computeJsonHash } from '../computeJsonHash';
import type { GatewayContext } from '../GatewayContext';

/** Returns a field that is visible, editable and optional unless `attributes` says otherwise. */
export function createTemplateField(attributes: FieldDefinition & Partial<TemplateField>): TemplateField {
  return { required: false, invisible: false, readonly: false, isWritable: true, defaultValue: null, ...attributes };
}

/** Returns a template whose answers are stored on the task itself. Its version is the hash of `layout`. */
export async function createTemplate(
  context: GatewayContext,
  { id, name }: Pick<WorksheetTemplate, 'id' | 'name'>,
  layout: TemplateLayout,
): Promise<WorksheetTemplate> {
  const version = await computeJsonHash(context, layout);
  return { ...layout, id, name, version, answerModel: context.account.serverProfile.taskModel, loadError: null };
}

export function createFailedTemplate(id: string, loadError: string): WorksheetTemplate {
  return { id, name: '', version: '', answerModel: null, sections: [], loadError };
}
