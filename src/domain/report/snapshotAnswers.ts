import { resolveValues } from '../worksheet/resolveValues';
import { listTemplateFields } from '../worksheet/template';
import type { Signature } from '../worksheet/worksheet';
import type { WorksheetState } from '../worksheet/worksheetState';

/** Returns the part of a `Signature` with which a push verifies that the server holds the signed answers. */
export function snapshotAnswers(
  worksheet: WorksheetState,
): Pick<Signature, 'worksheetId' | 'fieldKey' | 'signedValues' | 'signedRows'> {
  const { worksheetId, template, values, rows, closingSignatureField } = worksheet;
  const writableFields = template ? listTemplateFields(template).filter((field) => field.isWritable) : [];
  return {
    worksheetId,
    fieldKey: closingSignatureField?.key ?? null,
    signedValues: resolveValues(writableFields, values),
    signedRows: Object.fromEntries(rows.map((row) => [row.id, row.values])),
  };
}
