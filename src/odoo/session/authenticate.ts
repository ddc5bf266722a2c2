import { z } from 'zod';

import type { Credentials } from '../../domain/account';
import type { OdooClient } from '../client/OdooClient';
import { ACCESS_DENIED, ACCESS_ERROR, DATABASE_CONNECTION_ERROR } from '../client/rpcErrors';
import { parseRpcResult, sendRpc } from '../client/sendRpc';
import { openTotpForm, type SubmitTotpCode } from './openTotpForm';
import { sessionUserSchema, type SessionUser } from './SessionUser';

/** Odoo does not translate this message. Any other `AccessDenied` has another cause, such as the sign-in cooldown. */
const INVALID_CREDENTIALS_MESSAGE = 'Access Denied';

export type AuthenticationResult =
  | { status: 'authenticated'; user: SessionUser }
  | { status: 'totpRequired'; submitCode: SubmitTotpCode }
  | { status: 'invalidCredentials' }
  | { status: 'unknownDatabase' }
  /** `message` is the server's own. */
  | { status: 'refused'; message: string };

/** Sends the password once: ten failures block every user behind the same IP address. */
export async function authenticate(
  client: OdooClient,
  { databaseName, login, password }: Omit<Credentials, 'serverUrl'>,
): Promise<AuthenticationResult> {
  const response = await sendRpc(client, '/web/session/authenticate', { db: databaseName, login, password });
  const exception = response.body.error?.data;
  if (exception?.name === ACCESS_DENIED) {
    const { message } = exception;
    return message === INVALID_CREDENTIALS_MESSAGE ? { status: 'invalidCredentials' } : { status: 'refused', message };
  }
  if (exception?.name === ACCESS_ERROR || exception?.name === DATABASE_CONNECTION_ERROR) {
    return { status: 'unknownDatabase' };
  }
  const { uid } = parseRpcResult(response, z.object({ uid: z.number().nullable() }));
  if (uid === null) return { status: 'totpRequired', submitCode: await openTotpForm(client, databaseName) };
  return { status: 'authenticated', user: parseRpcResult(response, sessionUserSchema) };
}
