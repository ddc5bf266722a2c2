import { compact, uniq } from 'es-toolkit';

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

/** A phone can only notice afterwards that the office started a worksheet at the same time, so the end state counts. */
function checkWorksheetCounts({ company: { office } }: World): void {
  for (const { model } of office.listRecords('ir.model', [['model', 'like', 'x_worksheet']])) {
    const taskRecordIds = compact(office.listRecords(String(model)).map((record) => record.x_project_task_id));
    if (uniq(taskRecordIds).length < taskRecordIds.length) {
      throw new InvariantViolation(assertNoDuplicates, { model, taskRecordIds });
    }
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
