import { TECHNICIAN_CREDENTIALS } from '../accounts';
import { callMethod, type MethodCall } from '../orm/callMethod';
import { runTransaction, type Environment } from '../orm/Environment';
import { ACCESS_ERROR, OdooException } from '../orm/OdooException';
import { getRecord } from '../orm/registry';
import { createNotFoundResponse, type HttpRequest, type HttpResponse } from './HttpMessage';
import type { RequestContext } from './RequestContext';

const { databaseName } = TECHNICIAN_CREDENTIALS;
const VERSION_INFO = { server_version: '19.0', server_version_info: [19, 0, 0, 'final', 0, ''], server_serie: '19.0' };
const SESSION_EXPIRED_CODE = 100;

interface Credentials {
  db: string;
  login: string;
  password: string;
}

function runUserTransaction(
  { registry, session }: RequestContext,
  callback: (environment: Environment) => unknown,
): unknown {
  if (session.userId === null) {
    throw new OdooException('odoo.http.SessionExpiredException', 'Session expired', SESSION_EXPIRED_CODE);
  }
  return runTransaction(registry, session.userId, callback);
}

function getSessionInfo(context: RequestContext): unknown {
  return runUserTransaction(context, (environment) => {
    const { id, name, login, lang, tz, partner_id } = getRecord(environment, 'res.users', environment.userId);
    return {
      ...VERSION_INFO,
      uid: id,
      db: databaseName,
      name,
      username: login,
      partner_id,
      user_context: { lang, tz, uid: id },
    };
  });
}

function authenticate(context: RequestContext, { db, login, password }: Credentials): unknown {
  if (db !== databaseName) throw new OdooException(ACCESS_ERROR, 'Database not found.');
  const user = context.registry.models.get('res.users')?.records.find((record) => record?.login === login);
  if (!user?.active || user.password !== password)
    throw new OdooException('odoo.exceptions.AccessDenied', 'Access Denied');
  context.session.userId = user.totp_secret ? null : user.id;
  context.session.pendingUserId = user.totp_secret ? user.id : null;
  context.sessionStore.rotateSession(context.session);
  return user.totp_secret ? { uid: null } : getSessionInfo(context);
}

function listDatabases({ isDatabaseListDisabled, isMultiDatabase }: RequestContext): string[] {
  if (isDatabaseListDisabled) throw new OdooException('odoo.exceptions.AccessDenied', 'Access Denied');
  return isMultiDatabase ? [databaseName, 'staging'] : [databaseName];
}

const RPC_ROUTES: Record<string, (context: RequestContext, parameters: never) => unknown> = {
  '/web/webclient/version_info': () => VERSION_INFO,
  '/web/database/list': listDatabases,
  '/web/session/authenticate': authenticate,
  '/web/session/get_session_info': getSessionInfo,
  '/web/session/check': (context) => runUserTransaction(context, () => undefined),
  '/web/session/destroy': (context) =>
    runUserTransaction(context, () => {
      context.session.userId = null;
    }),
  '/web/action/load': (context, { action_id }: { action_id: number }) =>
    runUserTransaction(context, (environment) => getRecord(environment, 'ir.actions.act_window', action_id)),
  '/web/dataset/call_kw': (context, call: MethodCall) =>
    runUserTransaction(context, (environment) => callMethod(environment, call)),
};

function createRpcResponse(payload: object): HttpResponse {
  const headers = { 'content-type': 'application/json; charset=utf-8' };
  return { status: 200, headers, body: JSON.stringify({ jsonrpc: '2.0', ...payload }) };
}

export function handleRpcRequest(context: RequestContext, { url, body }: HttpRequest): HttpResponse {
  // Odoo ignores the model and the method that follow /web/dataset/call_kw.
  const runRoute = RPC_ROUTES[url.pathname.split('/', 4).join('/')];
  if (!runRoute) return createNotFoundResponse();
  const { id = null, params = {} } = JSON.parse(body) as { id?: unknown; params?: unknown };
  try {
    return createRpcResponse({ id, result: runRoute(context, params as never) });
  } catch (error) {
    if (!(error instanceof OdooException)) throw error;
    const { code, className, message } = error;
    if (code === SESSION_EXPIRED_CODE && context.isMultiDatabase) return createNotFoundResponse();
    const data = { name: className, message, arguments: [message], context: {}, debug: '' };
    return createRpcResponse({ id, error: { code, message: 'Odoo Server Error', data } });
  }
}
