import { saveAnswer } from '../../src/actions/saveAnswer';
import { getWorksheetState } from '../../src/database/worksheetState';
import type { FieldValue } from '../../src/domain/field';
import type { TestContext } from './createTestContext';

type TemplateFields = Parameters<TestContext['office']['createTemplate']>[0]['fields'];

/** Creates a template and a task named "Boiler service" that uses it, and syncs. */
export async function addWorksheetTask(
  { context, office, addTask }: TestContext,
  fields: TemplateFields,
  arch?: string,
) {
  const templateId = office.createTemplate({ name: 'Boiler check', fields, arch });
  const { taskId, recordId } = await addTask({ name: 'Boiler service', templateId });
  return {
    taskId,
    recordId,
    templateId,
    getState: () => getWorksheetState(context.database, taskId, context.clock.getTime()),
    saveValue: (fieldKey: string, value: FieldValue) => saveAnswer(context, { taskId, fieldKey, value }),
  };
}
