import type { StaticText, TemplateField, TemplateLayout, TemplateSection } from '../../domain/worksheet/template';
import { combineModifiers } from './modifiers';

/** Every item repeats the expressions of its containers, so a layout can be far larger than its view. */
const MAX_LAYOUT_LENGTH = 5_000_000;

export type Heading = Required<Pick<TemplateSection, 'title' | 'parentTitles' | 'invisible' | 'titleInvisible'>>;

type Section = Heading & { fields: TemplateField[]; texts: StaticText[] };

/** Collects fields and texts in view order. A section begins with the first item under a heading, so none is empty. */
export interface LayoutBuilder {
  /** The heading of the items that are added next. */
  heading: Heading;
  /** The separators and headings since the last item. They are shown above the next title. */
  pendingTitles: string[];
  isHeadingUsed(): boolean;
  addField(field: TemplateField): void;
  addText(text: Omit<StaticText, 'fieldIndex'>): void;
  getLayout(): TemplateLayout;
}

export function createLayoutBuilder(): LayoutBuilder {
  const sections: Section[] = [];
  const hiddenFields: TemplateField[] = [];
  const unconditionalFields = new Map<string, TemplateField>();
  let current: { heading: Heading; section: Section } | null = null;
  let layoutLength = 0;

  function countLength(item: object): void {
    layoutLength += JSON.stringify(item).length;
    if (layoutLength > MAX_LAYOUT_LENGTH) {
      throw new RangeError(`layoutLength ${layoutLength} exceeds MAX_LAYOUT_LENGTH ${MAX_LAYOUT_LENGTH}`);
    }
  }

  function openSection(): Section {
    if (current?.heading !== builder.heading) {
      countLength(builder.heading);
      current = { heading: builder.heading, section: { ...builder.heading, fields: [], texts: [] } };
      sections.push(current.section);
      builder.pendingTitles = [];
    }
    return current.section;
  }

  function addField(field: TemplateField): void {
    countLength(field);
    const earlierField = unconditionalFields.get(field.key);
    if (field.invisible === true) {
      hiddenFields.push(field);
    } else if (earlierField && field.invisible === false) {
      // A view repeats a field on several pages. On the phone the pages are one list.
      earlierField.required = combineModifiers(earlierField.required, field.required);
    } else {
      openSection().fields.push(field);
      if (field.invisible === false && field.readonly === false) unconditionalFields.set(field.key, field);
    }
  }

  const builder: LayoutBuilder = {
    heading: { title: null, parentTitles: [], invisible: false, titleInvisible: false },
    pendingTitles: [],
    isHeadingUsed: () => current?.heading === builder.heading,
    addField,
    addText(text) {
      countLength(text);
      const section = openSection();
      section.texts.push({ ...text, fieldIndex: section.fields.length });
    },
    getLayout: () => ({ sections, hiddenFields }),
  };
  return builder;
}
