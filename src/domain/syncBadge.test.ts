import { listSyncBadgeStates } from './syncBadge';

const IDLE_STATUS = { isRunning: false, progress: {}, interruption: null };
const EMPTY_COUNTS = { pending: 0, conflict: 0, rejected: 0 };

test('an empty outbox after a finished sync is synced', () => {
  expect(listSyncBadgeStates(IDLE_STATUS, EMPTY_COUNTS)).toEqual(['synced']);
});

test('an empty outbox after a failed sync is not synced', () => {
  const status = { ...IDLE_STATUS, interruption: { reason: 'failed', message: null } } as const;

  expect(listSyncBadgeStates(status, EMPTY_COUNTS)).toEqual(['unfinished']);
});

test('being offline does not hide the pending count', () => {
  const status = { ...IDLE_STATUS, interruption: { reason: 'offline' } } as const;

  expect(listSyncBadgeStates(status, { ...EMPTY_COUNTS, pending: 4 })).toEqual(['offline', 'pending']);
});

test('conflicts and rejections come before a running sync', () => {
  const states = listSyncBadgeStates({ ...IDLE_STATUS, isRunning: true }, { pending: 0, conflict: 1, rejected: 1 });

  expect(states).toEqual(['conflict', 'rejected', 'syncing']);
});
