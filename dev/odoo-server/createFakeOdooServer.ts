import { ADMINISTRATOR_USER_ID, TECHNICIAN_CREDENTIALS } from './accounts';
import { computeTotpCode } from './http/computeTotpCode';
import { createFetch, type InProcessFetch } from './http/createFetch';
import { createSessionStore } from './http/createSessionStore';
import type { HttpRequest, HttpResponse } from './http/HttpMessage';
import type { HostingOptions } from './http/RequestContext';
import { routeRequest } from './http/routeRequest';
import { installAttachments } from './modules/attachment';
import { installBase } from './modules/base';
import { installCustomModels } from './modules/customModels';
import { installMail } from './modules/mail';
import { installProducts } from './modules/product';
import { installProject } from './modules/project';
import { installSalesOrderRoute } from './modules/salesOrder';
import { uninstallTaskFieldService } from './modules/taskFieldService';
import { installTimesheets } from './modules/timesheet';
import { createOffice } from './office/createOffice';
import type { Office } from './office/Office';
import { ocaVariant } from './office/ocaVariant';
import { planningVariant } from './office/planningVariant';
import { taskVariant } from './office/taskVariant';
import { runTransaction, type Environment, type Registry } from './orm/Environment';
import { createSampleData } from './sampleData/createSampleData';

const VARIANTS = {
  task: taskVariant,
  oca: ocaVariant,
  planning: planningVariant,
  none: { ...taskVariant, install: () => undefined },
};

export interface FakeOdooOptions extends HostingOptions {
  /** The server's clock, in milliseconds since the epoch. */
  getTime(): number;
  /** The Field Service module that is installed. The default is `task`. */
  variant?: keyof typeof VARIANTS;
  /** The default is `hasSampleData`. */
  hasSalesOrderRoute?: boolean;
  /** Whether technicians can read `stock.lot`. The default is `hasSampleData`. */
  canReadEquipment?: boolean;
  /** Adds a heating technician's week around `getTime()`. It needs the `task` variant. */
  hasSampleData?: boolean;
}

export interface FakeOdooServer {
  credentials: typeof TECHNICIAN_CREDENTIALS;
  office: Office;
  fetch: InProcessFetch;
  handleRequest(request: HttpRequest): HttpResponse;
  expireSessions(): void;
  getTotpCode(userId: number): string;
  /** Replaces the `task` variant, whose records stay as plain project tasks. `office` then works on the new model. */
  upgradeTo(variant: 'oca' | 'planning'): void;
}

function installModules(environment: Environment, options: FakeOdooOptions): void {
  installBase(environment);
  installAttachments(environment);
  installCustomModels(environment);
  installMail(environment);
  installProducts(environment, options.canReadEquipment ?? options.hasSampleData ?? false);
  installProject(environment);
  installTimesheets(environment);
  VARIANTS[options.variant ?? 'task'].install(environment);
  if (options.hasSalesOrderRoute ?? options.hasSampleData) installSalesOrderRoute(environment);
}

/** Creates an in-memory Odoo with the routes and models that the app uses. It is deterministic. */
export function createFakeOdooServer(options: FakeOdooOptions): FakeOdooServer {
  const { getTime } = options;
  const registry: Registry = { getTime, models: new Map(), externalIds: new Map(), writeListeners: new Set() };
  const sessionStore = createSessionStore(getTime);
  runTransaction(registry, ADMINISTRATOR_USER_ID, (environment) => installModules(environment, options));

  const office = createOffice(registry, VARIANTS[options.variant ?? 'task']);
  office.createUser({ login: 'admin', name: 'Dana Dispatcher' });
  office.createUser({ login: TECHNICIAN_CREDENTIALS.login, name: 'Tess Technician' });
  office.createUser({ login: 'colleague', name: 'Colin Colleague' });
  if (options.hasSampleData) createSampleData(office, getTime());

  function handleRequest(request: HttpRequest): HttpResponse {
    const session = sessionStore.openSession(request.cookie);
    const response = routeRequest({ ...options, registry, sessionStore, session }, request);
    const sessionCookie = `session_id=${session.id}`;
    if (!request.cookie.split(/;\s*/).includes(sessionCookie)) {
      response.headers['set-cookie'] = `${sessionCookie}; Max-Age=604800; HttpOnly; Path=/`;
    }
    response.headers.date = new Date(getTime()).toUTCString();
    return response;
  }

  function upgradeTo(variant: 'oca' | 'planning'): void {
    runTransaction(registry, ADMINISTRATOR_USER_ID, (environment) => {
      uninstallTaskFieldService(environment);
      VARIANTS[variant].install(environment);
    });
    Object.assign(office, createOffice(registry, VARIANTS[variant]));
  }

  return {
    upgradeTo,
    credentials: TECHNICIAN_CREDENTIALS,
    office,
    fetch: createFetch(handleRequest),
    handleRequest,
    expireSessions: sessionStore.expireSessions,
    getTotpCode: (userId) => computeTotpCode(String(office.getRecord('res.users', userId).totp_secret), getTime()),
  };
}
