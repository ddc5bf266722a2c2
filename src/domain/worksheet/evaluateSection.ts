import { evaluateField, type Answer, type AnswerRecord } from './evaluateField';
import { evaluateModifier } from './evaluateModifier';
import type { StaticText, TemplateSection } from './template';

/** One item of a rendered worksheet. Its `id` is unique, and stays the same when other items appear or disappear. */
export type WorksheetItem = { id: string } & (
  | { kind: 'heading'; title: string | null; parentTitles: string[]; isAdded: boolean }
  | { kind: 'text'; text: string; isWarning: boolean }
  | ({ kind: 'answer' } & SectionAnswer)
  // A hidden item keeps its index, so that the items after it are recognized as unchanged.
  | { kind: 'hidden' }
);

export interface SectionAnswer extends Answer {
  sectionTitle: string | null;
}

/** Returns the heading of `section` and its items. The heading is hidden when every item is. */
export function evaluateSection(section: TemplateSection, sectionIndex: number, record: AnswerRecord): WorksheetItem[] {
  const { parentTitles = [], titleInvisible = false, texts = [], isAdded = false } = section;
  const isHidden = evaluateModifier(section.invisible, record.scope);
  const title = evaluateModifier(titleInvisible, record.scope) ? null : section.title;

  function evaluateText({ text, isWarning, invisible, fieldIndex }: StaticText, index: number): WorksheetItem {
    const id = `${sectionIndex}.${fieldIndex}.${index}`;
    if (isHidden || evaluateModifier(invisible, record.scope)) return { id, kind: 'hidden' };
    return { id, kind: 'text', text, isWarning };
  }

  function evaluateTextsAt(fieldIndex: number): WorksheetItem[] {
    return texts.filter((text) => text.fieldIndex === fieldIndex).map(evaluateText);
  }

  const items = section.fields.flatMap((field, fieldIndex): WorksheetItem[] => {
    const id = `${sectionIndex}.${fieldIndex}.${field.key}`;
    const answer = isHidden ? null : evaluateField(field, record);
    const item: WorksheetItem = answer
      ? { id, kind: 'answer', sectionTitle: title, ...answer }
      : { id, kind: 'hidden' };
    return [...evaluateTextsAt(fieldIndex), item];
  });
  items.push(...evaluateTextsAt(section.fields.length));

  const id = String(sectionIndex);
  const hasHeading = (sectionIndex > 0 || title !== null) && items.some((item) => item.kind !== 'hidden');
  return [hasHeading ? { id, kind: 'heading', title, parentTitles, isAdded } : { id, kind: 'hidden' }, ...items];
}
