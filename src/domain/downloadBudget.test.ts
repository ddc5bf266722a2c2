import { range } from 'es-toolkit';

import { listDownloadTasks, selectFilesWithinBudget } from './downloadBudget';
import { DAY_MS, HOUR_MS } from './time';

const NOW = new Date(2027, 0, 11, 22).getTime();

const createFile = (taskId, byteCount) => ({ taskId, file: { byteCount } });
const createTask = (id, plannedStart) => ({ id, plannedStart, plannedEnd: null, status: 'open', removalReason: null });

test("today's tasks come first, then the nearest, then those without a date", () => {
  const tasks = [
    createTask('undated', null),
    createTask('next week', NOW + 6 * DAY_MS),
    createTask('tomorrow', NOW + 8 * HOUR_MS),
    createTask('today', NOW - 14 * HOUR_MS),
  ];

  expect(listDownloadTasks(tasks, NOW).map(({ id }) => id)).toEqual(['today', 'tomorrow', 'next week', 'undated']);
});

test('a file above 20 MB is left out', () => {
  const files = [createFile('today', 20_000_001), createFile('today', 20_000_000)];

  expect(selectFilesWithinBudget(files, ['today'])).toEqual([files[1]]);
});

test('the 200 MB go to the most urgent task', () => {
  const urgentFiles = range(10).map(() => createFile('today', 20_000_000));

  expect(selectFilesWithinBudget([createFile('tomorrow', 1), ...urgentFiles], ['today', 'tomorrow'])).toEqual(
    urgentFiles,
  );
});
