import type { StoredFile } from './storedFile';

export type FieldType =
  | 'text'
  | 'multiline'
  | 'html'
  | 'integer'
  | 'float'
  | 'monetary'
  | 'duration'
  | 'boolean'
  | 'date'
  | 'datetime'
  | 'selection'
  | 'many2one'
  | 'many2many'
  | 'image'
  | 'file'
  | 'signature'
  | 'one2many'
  | 'unsupported';

export const NUMBER_TYPES: FieldType[] = ['integer', 'float', 'monetary', 'duration'];

/** A selection option, a tag or a related record. */
export interface Choice {
  id: number | string;
  name: string;
}

/**
 * The value of a field. `null` is empty for every type.
 *
 * | Type                                       | Value                       |
 * | ------------------------------------------ | --------------------------- |
 * | text, multiline                            | plain text                  |
 * | html                                       | HTML source                 |
 * | integer, float, monetary, duration (hours) | number                      |
 * | date, datetime                             | `LocalDate`, `Timestamp`    |
 * | selection                                  | the `id` of its `Choice`    |
 * | many2one, many2many                        | `Choice`, `Choice[]`        |
 * | image, file, signature                     | `StoredFile`                |
 *
 * A one2many field has no value: each of its rows is a `WorksheetRow`.
 */
export type FieldValue = null | boolean | number | string | Choice | Choice[] | StoredFile;

/** Field values by `FieldDefinition.key`. */
export type FieldValues = Record<string, FieldValue>;

/** What is needed to compare and to display the values of one field. */
export interface FieldDefinition {
  key: string;
  /** The server's label. Empty for a field of the app's own records, whose label is in the i18n catalogue. */
  label: string;
  type: FieldType;
  /** The options of a selection. */
  options?: Choice[];
  /** The number of decimal digits to which the server rounds a number. */
  decimalDigitCount?: number;
}
