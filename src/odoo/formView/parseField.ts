import { isTag, type Element } from 'domhandler';
import { uniqBy } from 'es-toolkit';

import type { PythonDict } from '../../domain/expression/pythonValue';
import type { FieldType } from '../../domain/field';
import type { TemplateField } from '../../domain/worksheet/template';
import { isIgnored, normalizeText, parseWidgetOptions } from './elements';
import { findWidget, getFieldType, isDerived, parseFieldDescription, type FieldDescription } from './fieldDescription';
import { combineModifiers, NO_MODIFIERS, parseModifier, parseModifiers, type Modifiers } from './modifiers';
import { parseDomain } from './parseDomain';

/** In order of preference. `tree` is the name of `list` in Odoo 17. */
const SUBVIEW_TAGS = ['list', 'tree', 'form', 'kanban'];

const UNSUPPORTED_COLUMN_TYPES: FieldType[] = ['one2many', 'image', 'file', 'signature'];

export interface ViewContext {
  /** The descriptions of the fields of the view's model. */
  fields: Record<string, unknown>;
  models: Record<string, { fields: Record<string, unknown> }>;
  /** The names of an expression whose values do not depend on the answers. */
  constants: PythonDict;
  /** Fields that are never sent, although their descriptions allow it. */
  protectedKeys: string[];
  isSubview: boolean;
}

/** Reads a `<field>` element. Its attributes override the field's description. */
export function parseField(element: Element, inherited: Modifiers, context: ViewContext): TemplateField {
  const { name: key = '', string, help, placeholder, widget } = element.attribs;
  const description = parseFieldDescription(context.fields[key]);
  const viewType = getFieldType(description, widget);
  const type = context.isSubview && UNSUPPORTED_COLUMN_TYPES.includes(viewType) ? 'unsupported' : viewType;
  const typeAttributes = parseTypeAttributes(type, element, description, context);
  const isWritable =
    type !== 'unsupported' &&
    !isDerived(key, description) &&
    !context.protectedKeys.includes(key) &&
    (typeAttributes.columns?.some((column) => column.isWritable) ?? true);

  const modifiers = parseModifiers(element, inherited, context.constants);
  const inheritsRequired = element.attribs.required === undefined && description.required === true;
  return {
    key,
    label: normalizeText(string) ?? normalizeText(description.string) ?? key,
    type,
    required: isWritable && combineModifiers(modifiers.required, inheritsRequired),
    invisible: combineModifiers(modifiers.invisible, widget === 'handle'),
    readonly: combineModifiers(modifiers.readonly, !isWritable, isStaticStatusBar(element)),
    isWritable,
    defaultValue: null,
    isRequiredByModel: description.required,
    help: (help || description.help)?.trim(),
    placeholder: normalizeText(placeholder),
    widget: findWidget(description, widget),
    ...typeAttributes,
  };
}

function parseTypeAttributes(
  type: FieldType,
  element: Element,
  description: FieldDescription,
  context: ViewContext,
): Partial<TemplateField> {
  switch (type) {
    case 'text':
    case 'multiline':
      return { maxLength: description.size };
    case 'float':
    case 'duration':
      return { decimalDigitCount: description.digits?.[1] };
    case 'monetary':
      return { decimalDigitCount: description.digits?.[1], currencyKey: description.currency_field };
    case 'selection':
      return { options: (description.selection ?? []).map(([id, name]) => ({ id, name })) };
    case 'many2one':
    case 'many2many': {
      const domain = element.attribs.domain || description.domain || [];
      return { relation: description.relation, ...parseDomain(domain, context.constants) };
    }
    case 'image':
    case 'file':
      return { fileNameKey: findFileNameKey(element, context) };
    case 'one2many':
      return parseTable(element, description, context);
    default:
      return {};
  }
}

function findFileNameKey({ attribs: { filename = '' } }: Element, context: ViewContext): string | undefined {
  const description = parseFieldDescription(context.fields[filename]);
  const isWritable =
    description.type === 'char' && !isDerived(filename, description) && !context.protectedKeys.includes(filename);
  return isWritable ? filename : undefined;
}

function parseTable(element: Element, description: FieldDescription, context: ViewContext): Partial<TemplateField> {
  const { relation, relation_field: inverseKey } = description;
  const children = element.children.filter(isTag);
  const [subview = element] = SUBVIEW_TAGS.flatMap((tag) => children.filter((child) => child.name === tag));
  const rowContext: ViewContext = {
    ...context,
    fields: context.models[relation ?? '']?.fields ?? {},
    protectedKeys: inverseKey ? [inverseKey] : [],
    isSubview: true,
  };
  // Odoo opens the row of a list that is not editable in the form subview, which can hold further fields.
  const rowForms = subview.attribs.editable ? [] : children.filter((child) => child.name === 'form');
  const columns = [subview, ...rowForms].flatMap((view) => parseColumns(view, NO_MODIFIERS, rowContext));
  const shownColumns = columns.filter((column) => column.invisible !== true);
  return {
    relation,
    inverseKey,
    columns: uniqBy([...shownColumns, ...columns], ({ key }) => key).filter(({ key }) => key !== inverseKey),
    forbiddenRowOperations: (['create', 'delete'] as const).filter(
      (operation) => parseModifier(subview.attribs[operation] ?? 'True', context.constants) === false,
    ),
  };
}

function parseColumns(container: Element, inherited: Modifiers, context: ViewContext): TemplateField[] {
  return container.children.filter(isTag).flatMap((child) => {
    if (isIgnored(child)) return [];
    if (child.name === 'field') return parseField(child, inherited, context);
    return parseColumns(child, parseModifiers(child, inherited, context.constants), context);
  });
}

function isStaticStatusBar(element: Element): boolean {
  return element.attribs.widget === 'statusbar' && !parseWidgetOptions(element).clickable;
}
