import { compact } from 'es-toolkit';

import type { WorksheetState } from './worksheet/worksheetState';

/** `templateMissing`: the template is not downloaded yet, so its required fields are unknown. */
export type CompletionBlocker = 'templateMissing' | 'answersMissing' | 'signatureMissing';

/** Lists what keeps a task from being marked done, in the order in which the technician resolves it. */
export function listCompletionBlockers({
  worksheetId,
  template,
  missingFields,
  needsSignature,
}: WorksheetState): CompletionBlocker[] {
  return compact<CompletionBlocker | false>([
    worksheetId !== null && template === null && 'templateMissing',
    missingFields.length > 0 && 'answersMissing',
    needsSignature && 'signatureMissing',
  ]);
}
