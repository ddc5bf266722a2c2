import { DomUtils, parseDocument } from 'htmlparser2';

import type { OdooClient } from '../client/OdooClient';
import { retryRead } from '../client/retryRead';
import { readRoute } from '../client/sendRpc';
import { AuthenticationRequiredError, RetryableError } from '../OdooError';
import { sessionUserSchema, type SessionUser } from './SessionUser';

const TOTP_PATH = '/web/login/totp';

export type TotpResult =
  | { status: 'authenticated'; user: SessionUser }
  | { status: 'invalidCode' }
  /** The server no longer holds the password check, so `authenticate` has to be repeated. */
  | { status: 'expired' };

/** Completes a sign-in for which `authenticate` returned `totpRequired`. Odoo offers this step only as an HTML form. */
export async function submitTotpCode(
  client: OdooClient,
  { databaseName, code }: { databaseName: string; code: string },
): Promise<TotpResult> {
  // This binds the session to its database, without which a multi-database server does not serve the form.
  await retryRead(() => client.fetchText({ path: `/web/login?db=${encodeURIComponent(databaseName)}` }));

  // The form redirects when the session has expired, or when an earlier code was accepted.
  const form = await retryRead(() => client.fetchText({ path: TOTP_PATH }));
  if (form.status !== 200) return readSessionState(client);

  const text = new URLSearchParams({
    csrf_token: getCsrfToken(form.body),
    totp_token: code.replace(/\s/g, ''),
  }).toString();
  const response = await client.fetchText({
    path: TOTP_PATH,
    body: { contentType: 'application/x-www-form-urlencoded', text },
  });
  return response.status === 200 ? { status: 'invalidCode' } : readSessionState(client);
}

function getCsrfToken(html: string): string {
  const input = DomUtils.findOne((element) => element.attribs.name === 'csrf_token', parseDocument(html).children);
  if (!input?.attribs.value) throw new RetryableError('unreachable', `${TOTP_PATH} has no csrf_token input`);
  return input.attribs.value;
}

async function readSessionState(client: OdooClient): Promise<TotpResult> {
  try {
    const user = await readRoute(client, '/web/session/get_session_info', {}, sessionUserSchema);
    return { status: 'authenticated', user };
  } catch (error) {
    if (error instanceof AuthenticationRequiredError) return { status: 'expired' };
    throw error;
  }
}
