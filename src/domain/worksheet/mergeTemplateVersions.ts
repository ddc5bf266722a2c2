import { pick } from 'es-toolkit';

import { listTemplateFields, mapTemplateFields, type TemplateField, type WorksheetTemplate } from './template';

/** The attributes that decide which values the server accepts. */
const SERVER_ATTRIBUTES = ['options', 'columns', 'choiceFilters', 'maxLength', 'decimalDigitCount'] as const;

/**
 * Returns the template of a started worksheet: the `started` version, followed by a section with the fields that the
 * `current` version added. A field that it dropped becomes read-only.
 */
export function mergeTemplateVersions(started: WorksheetTemplate, current: WorksheetTemplate): WorksheetTemplate {
  if (started.version === current.version || current.loadError !== null) return started;

  const currentFields = new Map(listTemplateFields(current).map((field) => [field.key, field]));
  const { sections, hiddenFields = [] } = mapTemplateFields(started, (field) =>
    updateField(field, currentFields.get(field.key)),
  );

  const shownKeys = new Set(sections.flatMap((section) => section.fields).map((field) => field.key));
  const addedFields = current.sections.flatMap((section) => section.fields).filter(({ key }) => !shownKeys.has(key));
  if (addedFields.length > 0) sections.push({ title: null, invisible: false, fields: addedFields, isAdded: true });
  return { ...started, sections, hiddenFields: [...(current.hiddenFields ?? []), ...hiddenFields] };
}

function updateField(started: TemplateField, current: TemplateField | undefined): TemplateField {
  if (!current) {
    return { ...started, isDropped: true, isWritable: false, readonly: true, required: false, defaultValue: null };
  }
  if (current.type !== started.type || current.isWritable !== started.isWritable) return current;

  const isAlwaysRequired = current.required === true && current.invisible === false;
  return { ...started, ...pick(current, SERVER_ATTRIBUTES), required: isAlwaysRequired || started.required };
}
