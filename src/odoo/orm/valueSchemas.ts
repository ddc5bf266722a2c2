import { z } from 'zod';

import type { Timestamp } from '../../domain/time';

/** Odoo sends `false` for an empty value of any type. */
export function allowEmpty<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return z.preprocess((value) => (value === false || value === '' ? null : value), schema.nullable());
}

export const optionalText = allowEmpty(z.string());

/** `YYYY-MM-DD HH:MM:SS` in UTC. */
export const datetime = z
  .string()
  .transform((text): Timestamp => Date.parse(`${text.replace(' ', 'T')}Z`))
  .pipe(z.number());

export function formatDatetime(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString().slice(0, 19).replace('T', ' ');
}

/** A many2one value of `search_read`. */
export const reference = z.tuple([z.number(), optionalText]).transform(([id, name]) => ({ id, name: name ?? '' }));

/** A related record of `web_search_read`, requested with `NAME_SPECIFICATION`. */
export const namedRecord = z
  .object({ id: z.number(), display_name: optionalText })
  .transform((record) => ({ id: record.id, name: record.display_name ?? '' }));

export const NAME_SPECIFICATION = { fields: { display_name: {} } };

/** Odoo's editor adds this attribute, and the server rejects a write that carries an outdated one. */
const EDITOR_HISTORY_ATTRIBUTE = / data-last-history-steps="[\d,]*"/g;

export const optionalHtml = allowEmpty(z.string().transform((html) => html.replace(EDITOR_HISTORY_ATTRIBUTE, '')));
