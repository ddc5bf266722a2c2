import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

const DSN = 'https://key@sentry.invalid/1';

/** Starts the real Sentry SDK with a transport that records each outgoing envelope. */
function createRecordingReporter(dsn: string | undefined) {
  const envelopes: unknown[] = [];
  const crashReporter = createCrashReporter({
    dsn,
    release: 'com.acme.jobs@1.2.3',
    transport: () => ({
      send: async (envelope) => {
        envelopes.push(envelope);
        return {};
      },
      flush: async () => true,
    }),
  });
  async function readSentText() {
    await Sentry.flush();
    return JSON.stringify(envelopes);
  }
  return { crashReporter, readSentText };
}

beforeAll(() => {
  // In development mode Sentry asks Metro to symbolicate each stack.
  jest.replaceProperty(globalThis, '__DEV__', false);
  // Sentry starts intervals that it never clears.
  jest.useFakeTimers({ advanceTimers: true });
});

afterAll(() => jest.useRealTimers());

afterEach(() => Sentry.close());

test('nothing is sent without a DSN', async () => {
  const { crashReporter, readSentText } = createRecordingReporter(undefined);

  crashReporter.reportError(new Error('failure'));

  expect(await readSentText()).toBe('[]');
});

test('a report carries the app version', async () => {
  const { crashReporter, readSentText } = createRecordingReporter(DSN);

  crashReporter.reportError(new Error('failure'));

  expect(await readSentText()).toContain('"release":"com.acme.jobs@1.2.3"');
});

test('a report carries the sync stage', async () => {
  const { crashReporter, readSentText } = createRecordingReporter(DSN);
  crashReporter.setSyncStage('products');

  crashReporter.reportError(new Error('failure'));

  expect(await readSentText()).toContain('"tags":{"sync_stage":"products"}');
});

test('a report carries the error type and the stack', async () => {
  const { crashReporter, readSentText } = createRecordingReporter(DSN);
  function createRangeError() {
    return new RangeError('failure');
  }

  crashReporter.reportError(createRangeError());

  expect(await readSentText()).toMatch(/"type":"RangeError".*"function":"createRangeError"/);
});

test.each([
  ['the message', new Error('Harbor Bakery has exceeded its credit limit')],
  ['the cause', new Error('failure', { cause: new Error('https://harbor.odoo.com is unreachable') })],
  ['a message line that resembles a frame', new Error('failure\nharbor@https://harbor.odoo.com/web:12:34')],
  ['a message line with a URL', new Error('failure\nharbor@https://harbor.odoo.com/web')],
  ['a thrown string', 'Harbor Bakery'],
  ['a thrown object', { customerName: 'Harbor Bakery', harbor: true }],
])('customer data in %s is not sent', async (_source, error) => {
  const { crashReporter, readSentText } = createRecordingReporter(DSN);

  crashReporter.reportError(error);

  const sentText = await readSentText();
  expect(sentText).toContain('"exception"');
  expect(sentText).not.toMatch(/harbor/i);
});

test.each([
  ['a breadcrumb', () => Sentry.addBreadcrumb({ type: 'http', data: { url: 'https://harbor.odoo.com' } })],
  ['the user', () => Sentry.setUser({ id: 'harbor-7', email: 'sam@harbor.example' })],
  ['the device name', () => Sentry.setContext('device', { name: 'Harbor iPhone', model: 'iPhone16,1' })],
  ['a tag', () => Sentry.setTag('server', 'harbor.odoo.com')],
])('%s that an integration adds is not sent', async (_source, addToScope) => {
  const { crashReporter, readSentText } = createRecordingReporter(DSN);
  addToScope();

  crashReporter.reportError(new Error('failure'));

  const sentText = await readSentText();
  expect(sentText).toContain('"exception"');
  expect(sentText).not.toMatch(/harbor/i);
});
