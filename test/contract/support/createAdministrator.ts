import { randomUUID } from 'node:crypto';

import type { Credentials } from '../../../src/domain/account';
import type { Fetch } from '../../../src/platform/Fetch';

export type Values = Record<string, any>;

export type Administrator = Awaited<ReturnType<typeof createAdministrator>>;

/** Returns a name that no earlier run has left in the database. */
export function createUniqueName(prefix: string) {
  return `${prefix}_${randomUUID().slice(0, 8)}`;
}

/** Signs in as the office. It shares no code with the app's client, so that a fault in one cannot hide in both. */
export async function createAdministrator(fetch: Fetch, { serverUrl, databaseName, login, password }: Credentials) {
  let cookie = '';

  async function callRoute(path: string, params: Values) {
    const response = await fetch(serverUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Cookie: cookie },
      body: JSON.stringify({ jsonrpc: '2.0', params }),
      signal: new AbortController().signal,
      credentials: 'omit',
      redirect: 'manual',
    });
    cookie = /session_id=[^;]+/.exec(response.headers.get('set-cookie') ?? '')?.[0] ?? cookie;
    const { result, error } = JSON.parse(await response.text());
    if (error) throw new Error(`${path} raised ${error.data.name}: ${error.data.message}`);
    return result;
  }

  function callMethod(model: string, method: string, args: unknown[], kwargs: Values = {}) {
    return callRoute(`/web/dataset/call_kw/${model}/${method}`, { model, method, args, kwargs });
  }

  await callRoute('/web/session/authenticate', { db: databaseName, login, password });
  return {
    callMethod,
    createRecord: (model: string, values: Values): Promise<number> => callMethod(model, 'create', [values]),
    updateRecord: (model: string, id: number, values: Values) => callMethod(model, 'write', [[id], values]),
    deleteRecord: (model: string, id: number) => callMethod(model, 'unlink', [[id]]),
    readRecord: async (model: string, id: number, fields: string[]): Promise<Values> =>
      (await callMethod(model, 'read', [[id], fields]))[0],
    searchRecords: (model: string, domain: unknown[], fields: string[]): Promise<Values[]> =>
      callMethod(model, 'search_read', [domain, fields], { order: 'id' }),
    /** Returns the id of the record that has `values`, which it creates if there is none. */
    async ensureRecord(model: string, values: Values): Promise<number> {
      const domain = Object.entries(values).map(([fieldName, value]) => [fieldName, '=', value]);
      const [id] = await callMethod(model, 'search', [domain]);
      return id ?? callMethod(model, 'create', [values]);
    },
    hasField: async (model: string, fieldName: string) =>
      fieldName in (await callMethod(model, 'fields_get', [[fieldName], ['type']])),
    resolveExternalId: async (externalId: string): Promise<number> =>
      (await callMethod('ir.model.data', 'check_object_reference', externalId.split('.')))[1],
  };
}
