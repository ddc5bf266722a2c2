import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addNote } from '../../src/actions/addNote';
import { listOperations } from '../../src/database/outbox/operations';
import { findTask } from '../../src/database/tasks';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

async function openSignOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
}

async function openSignOutWithPendingNote() {
  const app = await renderApp();
  const task = await app.addTask({ name: 'Boiler service' });
  await act(() => addNote(app.context, task.taskId, 'Valve replaced'));
  await openSignOut();
  await screen.findByText('Some work has not been sent');
  return { ...app, ...task };
}

test('settings show the account, the cache size and the version', async () => {
  await renderApp();

  await pressButton('Settings');

  expect(await screen.findByText(/^[1-9][\d.,]* [kM]B$/)).toBeOnTheScreen();
  expect(screen.getByText('demo.odoo.example')).toBeOnTheScreen();
  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});

test('with Wi-Fi only, a manual sync on a cellular connection sends no request', async () => {
  const app = await renderApp();
  await pressButton('Settings');
  await fireEvent.press(screen.getByRole('switch', { name: 'Sync on Wi-Fi only' }));
  await screen.findByRole('switch', { checked: true });
  await app.setConnectionType('cellular');
  await screen.findByText(/^Sync waits for Wi-Fi/);
  app.network.reset();

  await app.runSync();

  expect(app.network.requests).toEqual([]);
});

test('acceptance 12: signing out with pending work warns, and confirming wipes the phone', async () => {
  const { context, taskId } = await openSignOutWithPendingNote();
  expect(await screen.findByText('1 × Note')).toBeOnTheScreen();

  await pressButton('Sign out anyway');
  await pressButton('Delete and sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await listOperations(context.database)).toEqual([]);
  expect(await findTask(context.database, taskId)).toBeNull();
  expect(context.crashReporter.reports).toEqual([]);
});

test('cancelling the confirmation keeps the pending work', async () => {
  const { context } = await openSignOutWithPendingNote();

  await pressButton('Sign out anyway');
  await pressButton('Cancel');

  expect(await listOperations(context.database)).toMatchObject([{ entityType: 'note' }]);
});

test('after Sync now has sent the pending work, signing out needs no confirmation', async () => {
  const { office, recordId } = await openSignOutWithPendingNote();
  await pressButton('Sync now');
  await screen.findByText('Everything is in Odoo');

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(office.listNotes(recordId)).toHaveLength(1);
});

test('the pending work can be exported before signing out', async () => {
  const { uiPlatform } = await openSignOutWithPendingNote();

  await pressButton('Export');

  await waitFor(() => expect(uiPlatform.externalApps.sharedFiles).toHaveLength(1));
});

test('a running timer counts as pending work', async () => {
  const app = await renderApp();
  await app.addTask();
  await pressButton('Start');

  await openSignOut();

  expect(await screen.findByText(/^Timer still running/)).toBeOnTheScreen();
});
