// The contract suite compares what the app relies on with a real Odoo. These tests cover the refusals that a correct
// app never meets, and that therefore catch an incorrect one.
import { createFakeOdooServer, type FakeOdooOptions } from './createFakeOdooServer';

async function connectTechnician(options: Partial<FakeOdooOptions> = {}) {
  const clock = { time: Date.UTC(2027, 0, 11, 8) };
  const server = createFakeOdooServer({ getTime: () => clock.time, ...options });
  const post = (path: string, params: object, cookie = '') =>
    server.fetch(server.credentials.serverUrl + path, {
      method: 'POST',
      headers: { cookie },
      body: JSON.stringify({ params }),
    });
  const { headers } = await post('/web/session/authenticate', { db: 'demo', login: 'tech', password: 'tech' });

  async function callMethod(model: string, method: string, args: unknown[], kwargs = {}) {
    const response = await post('/web/dataset/call_kw', { model, method, args, kwargs }, headers.get('set-cookie')!);
    return { status: response.status, ...JSON.parse(await response.text()) };
  }
  return { ...server, clock, callMethod, taskId: server.office.createTask() };
}

test.each([
  ['an unknown field', 'project.task', 'search_read', [[], ['priority_level']], 'builtins.ValueError'],
  ['an unknown field in a domain', 'project.task', 'search', [[['priority_level', '=', 1]]], 'builtins.ValueError'],
  ['an unknown method', 'project.task', 'action_finish', [[1]], 'builtins.AttributeError'],
  ['an unknown model', 'fsm.order', 'search', [[]], 'werkzeug.exceptions.NotFound'],
  ['a denied model', 'ir.ui.view', 'search', [[]], 'odoo.exceptions.AccessError'],
  ['a write to a deleted record', 'project.task', 'write', [[99], { name: 'x' }], 'odoo.exceptions.MissingError'],
])('%s is an error under HTTP 200', async (_, model, method, args, name) => {
  const { callMethod } = await connectTechnician();

  expect(await callMethod(model, method, args)).toMatchObject({ status: 200, error: { data: { name } } });
});

test('an empty value is false', async () => {
  const { callMethod, taskId } = await connectTechnician();

  const { result } = await callMethod('project.task', 'read', [[taskId], ['description', 'partner_id']]);

  expect(result).toEqual([{ id: taskId, description: false, partner_id: false }]);
});

test('a replayed load without the create-only context overwrites a later edit', async () => {
  const { callMethod, office, taskId } = await connectTechnician();
  const args = [['id', 'task_id/.id', 'unit_amount'], [['line', taskId, '1']]];
  const { result } = await callMethod('account.analytic.line', 'load', args);
  office.updateRecord('account.analytic.line', result.ids[0], { unit_amount: 2 });

  await callMethod('account.analytic.line', 'load', args);

  expect(office.listTimeEntries(taskId)).toMatchObject([{ unit_amount: 1 }]);
});

test('a client that ignores a rotated cookie loses its session two minutes later', async () => {
  const { callMethod, clock } = await connectTechnician();
  clock.time += 3 * 3_600_000;
  expect(await callMethod('project.task', 'search_count', [[]])).toMatchObject({ result: 1 });

  clock.time += 2 * 60_000;

  expect(await callMethod('project.task', 'search_count', [[]])).toMatchObject({ error: { code: 100 } });
});

test.each([
  ['pressure < 3 & temp > 5', '<p>pressure &lt; 3 &amp; temp &gt; 5</p>'],
  ['text<p>a<br/>b</p>', '<p>text</p><p>a<br>b</p>'],
  ["<P CLASS='x' onclick='f()'>a<script>f()</script><b>open", '<p class="x">a<b>open</b></p>'],
])('the HTML %s is stored as Odoo stores it', async (description, expectedHtml) => {
  const { callMethod, office, taskId } = await connectTechnician();

  await callMethod('project.task', 'write', [[taskId], { description }]);

  expect(office.getTask(taskId).description).toBe(expectedHtml);
});

test('the planning variant stores an empty file for datas', async () => {
  const { callMethod, office } = await connectTechnician({ variant: 'planning' });

  const { result } = await callMethod('ir.attachment', 'create', [{ name: 'a.txt', datas: 'YQ==' }]);

  expect(office.getRecord('ir.attachment', result)).toMatchObject({ file_size: 0 });
});
