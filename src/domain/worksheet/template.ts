import type { FieldDefinition, FieldValue } from '../field';

/** A constant, or the source of a Python expression over the worksheet's values. */
export type Modifier = boolean | string;

export interface TemplateField extends FieldDefinition {
  required: Modifier;
  invisible: Modifier;
  readonly: Modifier;
  /** `false` for a related, computed or unsupported field, which is never sent. */
  isWritable: boolean;
  defaultValue: FieldValue;
  /** The model of a many2one, many2many or one2many field. */
  relation?: string;
  /** The columns of a one2many field. */
  columns?: TemplateField[];
}

export interface TemplateSection {
  title: string | null;
  invisible: Modifier;
  fields: TemplateField[];
}

/** The sections of a worksheet, in view order. */
export interface TemplateLayout {
  sections: TemplateSection[];
}

export interface WorksheetTemplate extends TemplateLayout {
  id: string;
  name: string;
  /** A hash of the view and the field descriptions. */
  version: string;
  /** The server model that stores the answers. */
  answerModel: string | null;
  /** Why the template could not be read. Its `sections` are then empty and say nothing about the server's fields. */
  loadError: string | null;
}

export function listTemplateFields(layout: TemplateLayout): TemplateField[] {
  return layout.sections.flatMap((section) => section.fields);
}
