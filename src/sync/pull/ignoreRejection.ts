import { RejectedError } from '../../odoo/OdooError';

/** A `catch` handler for optional data: a model that is denied or absent disables its feature, not the sync. */
export function ignoreRejection(error: unknown): null {
  if (error instanceof RejectedError) return null;
  throw error;
}
