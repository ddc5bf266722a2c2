import { setImmediate } from 'node:timers/promises';

import { addNote } from '../../../src/actions/addNote';
import { listNotes } from '../../../src/database/notes';
import { runWithStorageFault } from '../steps/runWithStorageFault';
import { createWorld } from './createWorld';

const TASK_ID = 'project.task,1';

test('no call of a killed process reaches the database, the files, the secure store or the network', async () => {
  const [{ appProcess }] = (await createWorld('task')).phones;
  const { fetch, fileStore, secureStore, sqliteConnection } = appProcess.services;
  appProcess.kill();

  const firstResult = await Promise.race([
    sqliteConnection.executeStatement('DELETE FROM task', []),
    fileStore.writeFile('photo.jpg', Uint8Array.of(1)),
    secureStore.setItem('key', 'value'),
    fetch('https://demo.odoo.example/web/login', { method: 'GET', headers: {} }),
    setImmediate('no call returned'),
  ]);

  expect(firstResult).toBe('no call returned');
});

test('a kill between two writes undoes the open transaction', async () => {
  const [phone] = (await createWorld('task')).phones;

  await runWithStorageFault(phone, { resource: 'database', writeIndex: 1, effect: 'kill' }, () =>
    addNote(phone.appProcess.services, TASK_ID, 'Gate code 4711'),
  );

  expect(await listNotes(phone.appProcess.services.database, TASK_ID)).toEqual([]);
});
