import { formatPeriod, getWorkingPeriod, parsePeriod } from './workingPeriod';

const getLocalTime = (day: number, hour: number) => new Date(2027, 0, day, hour).getTime();
const PLANNED_PERIOD = { start: getLocalTime(11, 8), end: getLocalTime(11, 9), hours: 1 };

test('a break between two timers is inside the period and outside its hours', () => {
  const entries = [
    { date: '2027-01-11', hours: 2, startedAt: getLocalTime(11, 10) },
    { date: '2027-01-11', hours: 1, startedAt: getLocalTime(11, 14) },
  ];

  expect(getWorkingPeriod(entries, PLANNED_PERIOD)).toEqual({
    start: getLocalTime(11, 10),
    end: getLocalTime(11, 15),
    hours: 3,
  });
});

test("a typed entry lengthens that day's timer", () => {
  const entries = [
    { date: '2027-01-11', hours: 2, startedAt: getLocalTime(11, 10) },
    { date: '2027-01-11', hours: 1, startedAt: null },
  ];

  expect(getWorkingPeriod(entries, PLANNED_PERIOD)).toEqual({
    start: getLocalTime(11, 10),
    end: getLocalTime(11, 13),
    hours: 3,
  });
});

test.each([
  ['a typed entry', null],
  ['a timed entry whose date was corrected', getLocalTime(11, 10)],
])('%s starts on its date at the planned time of day', (_, startedAt) => {
  const period = getWorkingPeriod([{ date: '2027-01-12', hours: 2, startedAt }], PLANNED_PERIOD);

  expect(period).toEqual({ start: getLocalTime(12, 8), end: getLocalTime(12, 10), hours: 2 });
});

test('a formatted period parses to the same period', () => {
  expect(parsePeriod(`[Worked] ${formatPeriod(PLANNED_PERIOD)}`)).toEqual(PLANNED_PERIOD);
});
