import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createFakeOdooServer, type FakeOdooServer } from './createFakeOdooServer';
import { startHttpServer } from './startHttpServer';

let odooServer: FakeOdooServer;
let httpServer: Server;

beforeEach(async () => {
  odooServer = createFakeOdooServer({ getTime: Date.now, hasSampleData: true });
  httpServer = await startHttpServer({ odooServer, port: 0, host: '127.0.0.1' });
});

afterEach(() => {
  httpServer.closeAllConnections();
  httpServer.close();
});

function sendRequest(path: string, request?: RequestInit) {
  return fetch(`http://127.0.0.1:${(httpServer.address() as AddressInfo).port}${path}`, request);
}

function submitForm(name: string, values: Record<string, string> = {}) {
  return sendRequest(`/office/${name}`, { method: 'POST', body: new URLSearchParams(values) });
}

function callRoute(path: string, params = {}, cookie = '') {
  return sendRequest(path, { method: 'POST', headers: { cookie }, body: JSON.stringify({ params }) });
}

test('the overview lists the sample tasks', async () => {
  expect(await (await sendRequest('/')).text()).toContain('Harbour Bakery');
});

test('an edited name is shown as text', async () => {
  const page = await submitForm('updateTask', { taskId: '1', name: 'a <b c' });

  expect(await page.text()).toContain('<h1>a &lt;b c (open)</h1>');
});

test("an added template field is in the template's form view", async () => {
  await submitForm('addTemplateField', { templateId: '1', label: 'Gas rate', type: 'float', isRequired: 'on' });

  expect(odooServer.office.getRecord('ir.ui.view', 1).arch).toContain('<field name="x_studio_gas_rate" required="1"/>');
});

test('an expired session gets error code 100', async () => {
  const { headers } = await callRoute('/web/session/authenticate', { db: 'demo', login: 'tech', password: 'tech' });
  const checkSession = async () => (await callRoute('/web/session/check', {}, headers.get('set-cookie')!)).json();
  expect(await checkSession()).not.toHaveProperty('error');

  await submitForm('expireSessions');

  expect(await checkSession()).toMatchObject({ error: { code: 100 } });
});

test('a simulated network failure drops requests to Odoo', async () => {
  await submitForm('setNetworkMode', { networkMode: 'dropRequests' });

  await expect(callRoute('/web/database/list')).rejects.toThrow('fetch failed');
});
