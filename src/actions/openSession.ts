import type { Credentials } from '../domain/account';
import { createMemoryCookieStore, type CookieStore } from '../odoo/client/CookieStore';
import { createOdooClient } from '../odoo/client/createOdooClient';
import type { OdooClient } from '../odoo/client/OdooClient';
import { AuthenticationRequiredError, RejectedError, RetryableError } from '../odoo/OdooError';
import { authenticate } from '../odoo/session/authenticate';
import type { SessionUser } from '../odoo/session/SessionUser';
import type { TotpResult } from '../odoo/session/openTotpForm';
import type { AccountContext } from './AccountContext';
import type { SignInResult } from './SignInResult';

/** An authenticated session whose cookie is only in memory. */
export interface Session {
  user: SessionUser;
  client: OdooClient;
  cookieStore: CookieStore;
}

/** Checks the password and, if the account has one, the two-factor code. Then it calls `storeSession`. */
export function openSession(
  { clock, fetch }: AccountContext,
  credentials: Credentials,
  storeSession: (session: Session) => Promise<SignInResult>,
): Promise<SignInResult> {
  const { serverUrl } = credentials;
  const cookieStore = createMemoryCookieStore();
  const client = createOdooClient({ clock, fetch, serverUrl, cookieStore });

  async function handleTotpResult(result: TotpResult): Promise<SignInResult> {
    if (result.status === 'authenticated') return storeSession({ user: result.user, client, cookieStore });
    return { status: 'refused', reason: result.status === 'expired' ? 'codeExpired' : 'invalidCode' };
  }

  async function submitPassword(): Promise<SignInResult> {
    const result = await authenticate(client, credentials);
    switch (result.status) {
      case 'authenticated':
        return storeSession({ user: result.user, client, cookieStore });
      case 'totpRequired':
        return {
          status: 'totpRequired',
          submitCode: (code) => result.submitCode(code).then(handleTotpResult).catch(convertErrorToRefusal),
        };
      case 'refused':
        return { status: 'refused', reason: 'server', message: result.message };
      default:
        return { status: 'refused', reason: result.status };
    }
  }

  return submitPassword().catch(convertErrorToRefusal);
}

function convertErrorToRefusal(error: unknown): SignInResult {
  if (error instanceof RetryableError || error instanceof AuthenticationRequiredError) {
    return { status: 'refused', reason: 'unreachable' };
  }
  if (!(error instanceof RejectedError)) throw error;
  const { rejection } = error;
  return {
    status: 'refused',
    reason: 'server',
    message: rejection.reason === 'server' ? rejection.message : undefined,
  };
}
