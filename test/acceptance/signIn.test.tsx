import { act, fireEvent, screen } from '@testing-library/react-native';

import { TECHNICIAN_CREDENTIALS, TECHNICIAN_USER_ID, COLLEAGUE_USER_ID } from '../../dev/odoo-server/accounts';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { planTaskAt } from '../support/planTaskAt';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

async function submitSignIn(texts = {}) {
  const textsByLabel = { Server: 'demo.odoo.example', Login: 'tech', Password: 'tech', ...texts };
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
  await pressButton('Sign in');
}

async function submitCode(code) {
  await enterText('Code', code);
  await pressButton('Verify');
}

function findTodayHeading() {
  return screen.findByRole('heading', { name: 'Today' });
}

function isTaskListing({ model, rpcMethod }) {
  return model === 'project.task' && rpcMethod.endsWith('search_read');
}

test("acceptance 1: signing in runs the first sync, then Today lists the day's assigned tasks by time", async () => {
  const { office, network } = await renderApp({ isSignedIn: false });
  office.createTask({ name: 'Afternoon task', ...planTaskAt(6 * HOUR_MS) });
  office.createTask({ name: 'Morning task', ...planTaskAt(HOUR_MS) });
  office.createTask({ name: "Tomorrow's task", ...planTaskAt(DAY_MS) });
  office.createTask({ name: "Colleague's task", userId: COLLEAGUE_USER_ID });
  const heldListing = network.holdRequest(isTaskListing);

  await submitSignIn();
  expect(await screen.findByRole('progressbar', { name: 'Jobs' })).toBeOnTheScreen();
  await act(async () => (await heldListing)());

  const taskNames = await screen.findAllByText(/ task$/);
  expect(taskNames.map((element) => element.props.children)).toEqual(['Morning task', 'Afternoon task']);
});

test('acceptance 2: Try demo leads to Today with tasks, without typing', async () => {
  await renderApp({ isSignedIn: false, hasSampleData: true, demoCredentials: TECHNICIAN_CREDENTIALS });

  await pressButton('Try demo');

  expect(await findTodayHeading()).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a build without a demo account has no demo button', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try demo' })).toBeNull();
});

test("leaving the server field fills in the server's only database", async () => {
  await renderApp({ isSignedIn: false });

  await enterText('Server', ' Demo.odoo.example/odoo/ ');
  await fireEvent(screen.getByLabelText('Server'), 'blur');

  expect(await screen.findByDisplayValue('demo')).toBe(screen.getByLabelText('Database'));
});

test.each([
  [{ Password: 'wrong' }, /^Wrong login or password/],
  [{ Database: 'unknown' }, /^Database not found/],
  [{ Server: 'http://demo.odoo.example' }, /^Use an https address/],
  [{ Login: ' ' }, /^Enter your Odoo login/],
])('the input %j is refused with its own message', async (texts, expectedMessage) => {
  await renderApp({ isSignedIn: false });

  await submitSignIn(texts);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([{ isDatabaseListDisabled: true }, { isMultiDatabase: true }])(
  'a server with %j asks for the database',
  async (serverOptions) => {
    await renderApp({ isSignedIn: false, ...serverOptions });

    await submitSignIn({ Server: 'erp.odoo.example' });

    expect(await screen.findByText(/^The server did not say which database/)).toBeOnTheScreen();
  },
);

test('a server without Field Service is refused with its own message', async () => {
  await renderApp({ isSignedIn: false, variant: 'none' });

  await submitSignIn();

  expect(await screen.findByText(/^Field Service is not installed/)).toBeOnTheScreen();
});

test('the input survives an unreachable server, and signs in once it answers', async () => {
  const app = await renderApp({ isSignedIn: false });
  await app.setConnectionType('none');
  await submitSignIn();
  await screen.findByText(/^The server can’t be reached/);

  await app.setConnectionType('wifi');
  await pressButton('Sign in');

  expect(await findTodayHeading()).toBeOnTheScreen();
});

test('two-factor sign-in accepts the right code after a wrong one', async () => {
  const { office, server } = await renderApp({ isSignedIn: false });
  office.enableTotp(TECHNICIAN_USER_ID);
  await submitSignIn();
  await submitCode('000 000');
  await screen.findByText(/^That code is not right/);

  await submitCode(server.getTotpCode(TECHNICIAN_USER_ID));

  expect(await findTodayHeading()).toBeOnTheScreen();
});

test('a cancelled first sync continues with Sync now', async () => {
  const { network } = await renderApp({ isSignedIn: false });
  const heldListing = network.holdRequest(isTaskListing);
  await submitSignIn();
  await act(() => heldListing);
  await pressButton('Cancel');
  await screen.findByText(/^The sync was stopped/);

  await pressButton('Sync now');

  expect(await findTodayHeading()).toBeOnTheScreen();
});

test('S8: work recorded under an expired session is sent after the password and the code are entered', async () => {
  const app = await renderApp();
  const { recordId } = await app.addTask();
  app.office.enableTotp(TECHNICIAN_USER_ID);
  app.server.expireSessions();
  await app.runSync();
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Stop' });
  await app.advanceMinutes(30);
  await pressButton('Stop');
  await screen.findByText('1 waiting to send');

  await pressButton('Enter password to sync');
  await enterText('Password', 'tech');
  await pressButton('Sign in');
  await submitCode(app.server.getTotpCode(TECHNICIAN_USER_ID));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(app.office.listTimeEntries(recordId)).toMatchObject([{ unit_amount: 0.5 }]);
});
