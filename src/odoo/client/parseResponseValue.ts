import type { z } from 'zod';

import { RetryableError } from '../OdooError';

/** Validates part of a response. The error names the path of the first mismatch, and none of the data. */
export function parseResponseValue<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new RetryableError('invalidResponse', `response path [${issue?.path.join('.')}]: ${issue?.message}`);
}
