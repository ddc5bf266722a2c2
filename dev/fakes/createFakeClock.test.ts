import { createFakeClock } from './createFakeClock';

test('advanceTime runs each due timer at its own time, earliest first', () => {
  const clock = createFakeClock(1000);
  const callTimes: number[] = [];
  for (const delayMs of [30, 10, 51]) clock.setTimeout(() => callTimes.push(clock.getTime()), delayMs);

  clock.advanceTime(50);

  expect(callTimes).toEqual([1010, 1030]);
});

test('a cancelled timer is not pending', () => {
  const clock = createFakeClock(0);
  const cancelTimer = clock.setTimeout(jest.fn(), 10);

  cancelTimer();

  expect(clock.advanceToNextTimer()).toBe(false);
});

test('a timer keeps its delay when the wall clock is set back', () => {
  const clock = createFakeClock(5000);
  clock.setTimeout(jest.fn(), 10);

  clock.setTime(2000);
  clock.advanceToNextTimer();

  expect(clock.getTime()).toBe(2010);
});
