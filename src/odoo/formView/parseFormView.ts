import type { Element } from 'domhandler';
import { getElementsByTagName, textContent } from 'domutils';

import type { FieldType } from '../../domain/field';
import type { TemplateField, TemplateLayout } from '../../domain/worksheet/template';
import { createLayoutBuilder, type LayoutBuilder } from './createLayoutBuilder';
import { hasClass, isIgnored, normalizeText } from './elements';
import { NO_MODIFIERS, parseModifiers, type Modifiers } from './modifiers';
import { parseArch } from './parseArch';
import { parseField, type ViewContext } from './parseField';
import { splitContent } from './splitContent';

/** `x_name` is related to the task's name, which its description does not reveal. */
const PROTECTED_KEYS = ['id', 'x_project_task_id', 'x_name'];

/** Odoo opens a worksheet with the id of its task in this context key, and views test only its presence. */
const ACTION_CONTEXT = { default_x_project_task_id: true };

const TYPES_WITH_UNIT: FieldType[] = ['integer', 'float', 'monetary', 'duration'];
const MAX_UNIT_LENGTH = 12;

export interface FormView {
  /** The XML of the view. */
  arch: string;
  /** The field descriptions of the view's model, by field name. */
  fields: Record<string, unknown>;
  /** `models` of `get_views`. Without it, the columns of a one2many field are unsupported. */
  models?: ViewContext['models'];
  /** The value of `uid` in expressions and domains. */
  userId?: number;
}

interface Traversal {
  context: ViewContext;
  builder: LayoutBuilder;
  /** The texts of the `<label for>` elements that no field has taken yet, by field id or name. */
  labels: Map<string, string[]>;
}

/** What an element inherits from its ancestors. */
interface Ancestry {
  modifiers: Modifiers;
  titles: string[];
  isWarning: boolean;
}

/** Flattens a form view into sections. Throws `RangeError` for XML that is not a form view or exceeds a limit. */
export function parseFormView({ arch, fields, models = {}, userId }: FormView): TemplateLayout {
  const form = parseArch(arch);
  const constants = { context: ACTION_CONTEXT, ...(userId === undefined ? {} : { uid: userId }) };
  const context: ViewContext = { fields, models, constants, protectedKeys: PROTECTED_KEYS, isSubview: false };
  const builder = createLayoutBuilder();
  const labels = collectLabels(form, context);
  visitChildren(form, { modifiers: NO_MODIFIERS, titles: [], isWarning: false }, { context, builder, labels });
  return { ...builder.getLayout(), constants };
}

function collectLabels(form: Element, { constants }: ViewContext): Map<string, string[]> {
  const labels = new Map<string, string[]>();
  for (const label of getElementsByTagName('label', form)) {
    const target = label.attribs.for;
    const text = normalizeText(label.attribs.string ?? textContent(label));
    if (!target || !text || parseModifiers(label, NO_MODIFIERS, constants).invisible === true) continue;
    labels.set(target, [...(labels.get(target) ?? []), text]);
  }
  return labels;
}

function visitChildren(container: Element, ancestry: Ancestry, traversal: Traversal): void {
  const content = splitContent(container);
  let previousField: TemplateField | null = null;
  for (const [index, item] of content.entries()) {
    if (typeof item !== 'string') {
      previousField = item.name === 'field' ? visitField(item, ancestry, traversal) : null;
      if (!previousField && !isIgnored(item)) visitContainer(item, ancestry, traversal);
    } else if (previousField && index === content.length - 1 && isUnit(item, previousField)) {
      previousField.unit = item;
    } else {
      visitText(item, ancestry, traversal);
    }
  }
}

function isUnit(text: string, { type }: TemplateField): boolean {
  return TYPES_WITH_UNIT.includes(type) && text.length <= MAX_UNIT_LENGTH;
}

function visitField(element: Element, { modifiers }: Ancestry, { context, builder, labels }: Traversal): TemplateField {
  const field = parseField(element, modifiers, context);
  if (field.invisible !== true) field.label = labels.get(element.attribs.id ?? field.key)?.shift() ?? field.label;
  builder.addField(field);
  return field;
}

function visitText(text: string, { modifiers: { invisible }, isWarning }: Ancestry, { builder }: Traversal): void {
  // Punctuation between fields that Odoo shows on one line means nothing in a list.
  const isPunctuation = /^[\s()[\],.:;/|–—-]*$/.test(text);
  if (invisible !== true && !isPunctuation) builder.addText({ text, invisible, isWarning });
}

function visitContainer(element: Element, parent: Ancestry, traversal: Traversal): void {
  const ancestry: Ancestry = {
    modifiers: parseModifiers(element, parent.modifiers, traversal.context.constants),
    titles: parent.titles,
    isWarning: parent.isWarning || hasClass(element, ['alert-warning', 'alert-danger']),
  };
  if (element.name === 'group' || element.name === 'page') return visitGroup(element, ancestry, traversal);

  const title = findHeadingText(element);
  if (title && ancestry.modifiers.invisible !== true) {
    traversal.builder.heading = {
      title,
      parentTitles: parent.titles,
      invisible: false,
      titleInvisible: ancestry.modifiers.invisible,
    };
  } else if (element.name === 'label' && element.attribs.for) {
    for (const field of getElementsByTagName('field', element)) visitField(field, ancestry, traversal);
  } else {
    if (element.name === 'label') visitText(normalizeText(element.attribs.string) ?? '', ancestry, traversal);
    visitChildren(element, ancestry, traversal);
  }
}

function visitGroup(element: Element, ancestry: Ancestry, traversal: Traversal): void {
  const { builder } = traversal;
  const { titles, modifiers } = ancestry;
  const outerHeading = builder.heading;
  const title = normalizeText(element.attribs.string);
  if (title) builder.heading = { title, parentTitles: titles, invisible: modifiers.invisible, titleInvisible: false };
  visitChildren(element, { ...ancestry, titles: title ? [...titles, title] : titles }, traversal);
  // A separator at the end of an untitled group is the heading of what follows the group.
  if (title || builder.isHeadingUsed()) builder.heading = outerHeading;
}

function findHeadingText(element: Element): string | undefined {
  if (element.name === 'separator') return normalizeText(element.attribs.string);
  const isHeading = /^h[1-6]$/.test(element.name) || hasClass(element, ['o_horizontal_separator']);
  if (!isHeading || getElementsByTagName('field', element).length > 0) return undefined;
  return normalizeText(textContent(element));
}
