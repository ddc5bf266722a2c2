import type { FieldValues } from '../field';
import { listTemplateFields, type TemplateField, type TemplateLayout } from '../worksheet/template';
import type { Signature } from '../worksheet/worksheet';
import { areValuesEquivalent } from './areValuesEquivalent';

interface ServerAnswers {
  /** Without keys when the worksheet does not exist yet. */
  values: FieldValues;
  /** `id` is that of the local `WorksheetRow`, or `null` for a row that the phone does not have. */
  rows: { id: string | null; fieldKey: string; values: FieldValues }[];
}

/** A field that was added after the signing matches while nobody has answered it. */
function matchesSignedValues(fields: TemplateField[], signedValues: FieldValues, serverValues: FieldValues): boolean {
  return fields
    .filter((field) => field.isWritable)
    .every((field) => {
      const { [field.key]: serverValue = field.defaultValue } = serverValues;
      const signedValue = signedValues[field.key];
      const expectedValues = signedValue === undefined ? [null, field.defaultValue] : [signedValue];
      return expectedValues.some((value) => areValuesEquivalent(field, value, serverValue));
    });
}

/** Whether the server's worksheet, read with the current `layout`, says what the customer signed. */
export function matchesSignedAnswers(
  signature: Signature,
  layout: TemplateLayout,
  { values, rows }: ServerAnswers,
): boolean {
  const fields = listTemplateFields(layout).filter((field) => field.key !== signature.fieldKey);
  const areRowsSigned = rows.every((row) => {
    const signedRow = row.id === null ? undefined : signature.signedRows[row.id];
    const columns = fields.find((field) => field.key === row.fieldKey)?.columns ?? [];
    return signedRow !== undefined && matchesSignedValues(columns, signedRow, row.values);
  });
  return (
    areRowsSigned &&
    rows.length === Object.keys(signature.signedRows).length &&
    matchesSignedValues(fields, signature.signedValues, values)
  );
}
