import type { Element } from 'domhandler';
import { getElementsByTagName } from 'domutils';

import { NUMBER_TYPES } from '../../domain/field';
import type { TemplateField, TemplateLayout } from '../../domain/worksheet/template';
import { collectLabels, type Label } from './collectLabels';
import { createLayoutBuilder, type LayoutBuilder } from './createLayoutBuilder';
import { hasClass, isIgnored, normalizeText } from './elements';
import { expandDateRange } from './expandDateRange';
import { findHeadingText } from './findHeadingText';
import { NO_MODIFIERS, parseModifiers, type Modifiers } from './modifiers';
import { parseArch } from './parseArch';
import { parseField, type ViewContext } from './parseField';
import { splitContent } from './splitContent';

/** They identify the worksheet. `x_name` is related to the task's name, so a write would rename the task. */
const PROTECTED_KEYS = ['id', 'x_project_task_id', 'x_name'];

/** Odoo opens a worksheet with the id of its task in this context key, and views test only its presence. */
const ACTION_CONTEXT = { default_x_project_task_id: true };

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
  /** The labels that no field has taken yet, by target. */
  labels: Map<string, Label[]>;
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
  const labels = collectLabels(form, constants);
  visitChildren(form, { modifiers: NO_MODIFIERS, titles: [], isWarning: false }, { context, builder, labels });
  return { ...builder.getLayout(), constants };
}

function visitChildren(container: Element, ancestry: Ancestry, traversal: Traversal): void {
  const content = splitContent(container);
  let previousField: TemplateField | undefined;
  for (const [index, item] of content.entries()) {
    if (typeof item !== 'string') {
      previousField = item.name === 'field' ? visitField(item, ancestry, traversal).at(-1) : undefined;
      if (!previousField && !isIgnored(item)) visitContainer(item, ancestry, traversal);
    } else if (previousField && index === content.length - 1 && isUnit(item, previousField)) {
      previousField.unit = item;
    } else {
      visitText(item, ancestry, traversal);
    }
  }
}

function isUnit(text: string, { type }: TemplateField): boolean {
  return NUMBER_TYPES.includes(type) && text.length <= MAX_UNIT_LENGTH;
}

function visitField(
  element: Element,
  { modifiers }: Ancestry,
  { context, builder, labels }: Traversal,
): TemplateField[] {
  const fields = expandDateRange(element).map((fieldElement) => {
    const field = parseField(fieldElement, modifiers, context);
    const label = field.invisible === true ? undefined : labels.get(fieldElement.attribs.id ?? field.key)?.shift();
    return { ...field, label: label?.text ?? field.label };
  });
  fields.forEach(builder.addField);
  return fields;
}

function visitText(text: string, { modifiers: { invisible }, isWarning }: Ancestry, { builder }: Traversal): void {
  // Punctuation between fields that Odoo shows on one line means nothing in a list.
  const isPunctuation = /^[\s()[\],.:;/|–—-]*$/.test(text);
  if (invisible !== true && !isPunctuation) builder.addText({ text, invisible, isWarning });
}

function visitContainer(element: Element, parent: Ancestry, traversal: Traversal): void {
  const { builder, context } = traversal;
  const ancestry: Ancestry = {
    modifiers: parseModifiers(element, parent.modifiers, context.constants),
    titles: parent.titles,
    isWarning: parent.isWarning || hasClass(element, ['alert-warning', 'alert-danger']),
  };
  if (element.name === 'group' || element.name === 'page') return visitGroup(element, ancestry, traversal);

  const title = ancestry.isWarning ? undefined : findHeadingText(element);
  if (title && ancestry.modifiers.invisible !== true) {
    builder.heading = {
      title,
      parentTitles: [...parent.titles, ...builder.pendingTitles],
      invisible: false,
      titleInvisible: ancestry.modifiers.invisible,
    };
    if (ancestry.modifiers.invisible === false) builder.pendingTitles.push(title);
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
  const parentTitles = [...titles, ...builder.pendingTitles];
  if (title) builder.heading = { title, parentTitles, invisible: modifiers.invisible, titleInvisible: false };
  visitChildren(element, { ...ancestry, titles: title ? [...titles, title] : titles }, traversal);
  // A separator at the end of an untitled group is the heading of what follows the group.
  if (title || builder.isHeadingUsed()) builder.heading = outerHeading;
}
