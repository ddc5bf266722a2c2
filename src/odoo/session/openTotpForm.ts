import { DomUtils, parseDocument } from 'htmlparser2';

import type { OdooClient } from '../client/OdooClient';
import { retryRead } from '../client/retryRead';
import { AuthenticationRequiredError, RetryableError } from '../OdooError';
import { readSessionUser, type SessionUser } from './SessionUser';

const TOTP_PATH = '/web/login/totp';

export type TotpResult =
  | { status: 'authenticated'; user: SessionUser }
  | { status: 'invalidCode' }
  /** The server no longer holds the password check, so `authenticate` has to be repeated. */
  | { status: 'expired' };

/** A wrong code can be followed by another call. */
export type SubmitTotpCode = (code: string) => Promise<TotpResult>;

/**
 * Starts the second step of a sign-in, which Odoo offers only as an HTML form. For a user who gets the code by e-mail,
 * each request for that form sends one.
 */
export async function openTotpForm(client: OdooClient, databaseName: string): Promise<SubmitTotpCode> {
  // This binds the session to its database, without which a multi-database server does not serve the form.
  await retryRead(() => client.fetchText({ path: `/web/login?db=${encodeURIComponent(databaseName)}` }));
  const form = await retryRead(() => client.fetchText({ path: TOTP_PATH }));
  const csrfToken = getCsrfToken(form.body);

  return async (code) => {
    const text = new URLSearchParams({ csrf_token: csrfToken, totp_token: code.replace(/\s/g, '') }).toString();
    const body = { contentType: 'application/x-www-form-urlencoded', text };
    const { status } = await client.fetchText({ path: TOTP_PATH, body });
    // An accepted code and an expired session can both be a redirect.
    return status === 200 ? { status: 'invalidCode' } : readSessionState(client);
  };
}

function getCsrfToken(html: string): string {
  const input = DomUtils.findOne((element) => element.attribs.name === 'csrf_token', parseDocument(html).children);
  if (!input?.attribs.value) throw new RetryableError('unreachable', `${TOTP_PATH} has no csrf_token input`);
  return input.attribs.value;
}

async function readSessionState(client: OdooClient): Promise<TotpResult> {
  try {
    return { status: 'authenticated', user: await readSessionUser(client) };
  } catch (error) {
    if (error instanceof AuthenticationRequiredError) return { status: 'expired' };
    throw error;
  }
}
