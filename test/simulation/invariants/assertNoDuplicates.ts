import { ADMINISTRATOR_USER_ID } from '../../../dev/odoo-server/accounts';
import type { ServerRecordState } from '../model/ReferenceModel';
import type { World } from '../world/World';
import { InvariantViolation } from './InvariantViolation';

const COMPOSED_NOTE_PATTERN = /^(Part used|Part not used|Equipment on site|The job sheet was changed)/;

/** Whether the app made `record` to report a part or an answer. `isUsageReported` counts the part notes. */
function isComposedByApp({ values }: ServerRecordState, answerValues: Set<unknown>): boolean {
  return (
    COMPOSED_NOTE_PATTERN.test(String(values.text)) ||
    (!!values.file && answerValues.has(values.file)) ||
    String(values.caption).startsWith('x_')
  );
}

/** If the office started a worksheet during a phone's create, the next pull of that worksheet deletes the empty one. */
function checkWorksheetCounts({ company: { assignees, office, variant } }: World): void {
  if (variant !== 'task') return;
  for (const recordId of assignees.keys()) {
    const template = office.getRecord('worksheet.template', office.getTask(recordId).templateId);
    const { model } = office.getRecord('ir.model', Number(template.model_id));
    const worksheets = office.listRecords(String(model), [['x_project_task_id', '=', recordId]]);
    if (worksheets.length > 1) throw new InvariantViolation(assertNoDuplicates, { worksheets });
  }
}

/** At no time does Odoo hold two copies of a record, or a record from a phone that no technician saved. */
export function assertNoDuplicates(world: World): void {
  checkWorksheetCounts(world);
  const { model } = world;
  const savedKeys = new Set(model.edits.map(({ key }) => key));
  const answerValues = new Set(model.edits.filter(({ kind }) => kind === 'worksheet').map(({ value }) => value));

  for (const { records, recordsByKey } of model.commits) {
    for (const record of records) {
      if (!record.origin || record.origin.creatorId === ADMINISTRATOR_USER_ID) continue;
      const lastCopy = recordsByKey.get(record.key);
      if (lastCopy !== record) throw new InvariantViolation(assertNoDuplicates, { record, lastCopy });
      if (savedKeys.has(record.key) || isComposedByApp(record, answerValues)) savedKeys.add(record.key);
      else throw new InvariantViolation(assertNoDuplicates, { unsavedRecord: record });
    }
  }
}
