import { z } from 'zod';

import type { OdooClient } from '../client/OdooClient';
import { RejectedError } from '../OdooError';
import { callMethod, type MethodCall } from './callMethod';

const windowActionSchema = z.object({ type: z.literal('ir.actions.act_window') });

/**
 * Calls the method of a button, then `confirmEffect`, which reads the result back. A button can succeed without any
 * effect, for example by returning the wizard that Odoo's own client would open.
 */
export async function callAction(
  client: OdooClient,
  call: MethodCall,
  confirmEffect: () => Promise<boolean>,
): Promise<void> {
  const result = await callMethod(client, call, z.unknown());
  if (await confirmEffect()) return;
  assertNoWizard(result);
  throw new RejectedError({ reason: 'notConfirmed' });
}

export function assertNoWizard(result: unknown): void {
  if (windowActionSchema.safeParse(result).success) throw new RejectedError({ reason: 'wizardRequired' });
}
