import type { FieldDefinition, FieldType } from './field';

function defineField(key: string, type: FieldType): FieldDefinition {
  return { key, label: '', type };
}

/** The fields that are sent for the app's own records. Those of a worksheet come from its template. */
export const RECORD_FIELDS = {
  task: {
    description: defineField('description', 'html'),
    stage: defineField('stage', 'many2one'),
    signature: defineField('signature', 'signature'),
  },
  timeEntry: {
    date: defineField('date', 'date'),
    hours: defineField('hours', 'duration'),
    description: defineField('description', 'text'),
    isTravel: defineField('isTravel', 'boolean'),
  },
  note: {
    text: defineField('text', 'multiline'),
  },
  attachment: {
    file: defineField('file', 'file'),
    caption: defineField('caption', 'text'),
  },
};
