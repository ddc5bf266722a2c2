import { createDayPlan, findCurrentTask } from './dayPlan';

const TODAY = '2027-01-11';

function createTask(name, plannedStart, values = {}) {
  return {
    name,
    plannedStart: Date.parse(plannedStart),
    plannedEnd: null,
    status: 'open',
    removalReason: null,
    isTimerRunning: false,
    reportedIncompleteAt: null,
    ...values,
  };
}

function findCurrentTaskName(tasks, timeOfDay) {
  return findCurrentTask(createDayPlan(tasks, TODAY), Date.parse(`${TODAY}T${timeOfDay}`))?.name;
}

const AFTERNOON_TASK = createTask('Afternoon', '2027-01-11T14:00');
const MULTI_DAY_TASK = createTask('Installation', '2027-01-10T08:00', { plannedEnd: Date.parse('2027-01-12T16:00') });

test('the current task is the earliest open one', () => {
  expect(findCurrentTaskName([createTask('Morning', '2027-01-11T09:00'), AFTERNOON_TASK], '06:00')).toBe('Morning');
});

test('the task with the running timer is current, whatever its planned time', () => {
  const tasks = [createTask('Morning', '2027-01-11T09:00'), { ...AFTERNOON_TASK, isTimerRunning: true }];

  expect(findCurrentTaskName(tasks, '09:00')).toBe('Afternoon');
});

test.each([
  ['done', { status: 'done' }],
  ['cancelled', { status: 'cancelled' }],
  ['reassigned', { removalReason: 'reassigned' }],
  ['reported incomplete today', { reportedIncompleteAt: Date.parse('2027-01-11T09:30') }],
])('a task that is %s is skipped', (_description, values) => {
  expect(findCurrentTaskName([createTask('Morning', '2027-01-11T09:00', values), AFTERNOON_TASK], '10:00')).toBe(
    'Afternoon',
  );
});

test('a return visit is current although it was reported incomplete on an earlier day', () => {
  const returnVisit = createTask('Return', '2027-01-11T09:00', {
    reportedIncompleteAt: Date.parse('2027-01-08T15:00'),
  });

  expect(findCurrentTaskName([returnVisit, AFTERNOON_TASK], '08:00')).toBe('Return');
});

test('a multi-day task is current while no appointment is due', () => {
  expect(findCurrentTaskName([MULTI_DAY_TASK, AFTERNOON_TASK], '12:59')).toBe('Installation');
});

test('an appointment replaces a multi-day task one hour before its start', () => {
  expect(findCurrentTaskName([MULTI_DAY_TASK, AFTERNOON_TASK], '13:00')).toBe('Afternoon');
});

test('an overdue task is current once the scheduled ones are done', () => {
  const tasks = [createTask('Friday', '2027-01-08T14:00'), { ...AFTERNOON_TASK, status: 'done' }];

  expect(findCurrentTaskName(tasks, '15:00')).toBe('Friday');
});
