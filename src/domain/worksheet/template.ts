import { uniqBy } from 'es-toolkit';

import type { PythonDict } from '../expression/pythonValue';
import type { FieldDefinition, FieldValue } from '../field';

/** A constant, the source of a Python expression over the worksheet's values, or sources of which any may be true. */
export type Modifier = boolean | string | string[];

/** A presentation that differs from the default of the field's type. A `percentage` shows 0.5 as 50 %. */
export type Widget = 'radio' | 'badge' | 'priority' | 'email' | 'phone' | 'url' | 'percentage';

/** A condition of a domain that depends on other answers, so the phone applies it to each `FilterableChoice`. */
export interface ChoiceFilter {
  /** A field of the related model. */
  key: string;
  operator: '=' | '=?' | '!=' | 'in' | 'not in' | '<' | '<=' | '>' | '>=';
  /** The source of the Python expression that gives the operand. */
  operand: string;
}

export interface TemplateField extends FieldDefinition {
  required: Modifier;
  invisible: Modifier;
  readonly: Modifier;
  /** `false` for a related, computed or unsupported field, which is never sent. */
  isWritable: boolean;
  defaultValue: FieldValue;
  /** Whether the server refuses to store a record without this answer. */
  isRequiredByModel?: boolean;
  help?: string;
  placeholder?: string;
  widget?: Widget;
  /** The text that the view shows after a number, such as `bar`. */
  unit?: string;
  /** The length at which the server truncates a text. */
  maxLength?: number;
  /** The field in which the server keeps the name of this field's file. */
  fileNameKey?: string;
  /** The many2one field that holds the currency of a monetary field. */
  currencyKey?: string;
  /** The model of a many2one, many2many or one2many field. */
  relation?: string;
  /** The Odoo domain that selects the choices of a many2one or many2many field, whatever the other answers are. */
  domain?: unknown[];
  choiceFilters?: ChoiceFilter[];
  /** The field of `relation` that links a row of a one2many field to its worksheet. */
  inverseKey?: string;
  /** The columns of a one2many field. */
  columns?: TemplateField[];
  /** The row operations that the view of a one2many field forbids. */
  forbiddenRowOperations?: ('create' | 'delete')[];
  /** Set on a field of a started worksheet that the template's current version lacks. */
  isDropped?: boolean;
}

export interface StaticText {
  text: string;
  invisible: Modifier;
  isWarning: boolean;
  /** The number of the section's fields that precede the text. */
  fieldIndex: number;
}

export interface TemplateSection {
  title: string | null;
  /** The titles of the enclosing pages and groups, outermost first. */
  parentTitles?: string[];
  invisible: Modifier;
  /** Hides the title alone, as the modifier of a separator does. */
  titleInvisible?: Modifier;
  /** A field occurs more than once in a template when the view shows it under different conditions. */
  fields: TemplateField[];
  texts?: StaticText[];
  /** Set on the section of the fields that were added after a worksheet was started. */
  isAdded?: boolean;
}

/** The sections of a worksheet, in view order. */
export interface TemplateLayout {
  sections: TemplateSection[];
  /** Fields that are never shown. Expressions can refer to them. */
  hiddenFields?: TemplateField[];
  /** The names that expressions can use besides the fields, such as `context`. */
  constants?: PythonDict;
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

/** Lists each field once, the hidden ones last. */
export function listTemplateFields({ sections, hiddenFields = [] }: TemplateLayout): TemplateField[] {
  return uniqBy([...sections.flatMap((section) => section.fields), ...hiddenFields], (field) => field.key);
}

/** Replaces every field of `layout`, hidden ones included. It does not descend into columns. */
export function mapTemplateFields<Layout extends TemplateLayout>(
  layout: Layout,
  mapField: (field: TemplateField) => TemplateField,
): Layout {
  return {
    ...layout,
    sections: layout.sections.map((section) => ({ ...section, fields: section.fields.map(mapField) })),
    hiddenFields: layout.hiddenFields?.map(mapField),
  };
}
