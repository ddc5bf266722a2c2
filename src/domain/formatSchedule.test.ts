import { createFormatter } from './createFormatter';
import { formatSchedule } from './formatSchedule';

function formatRange(start, end) {
  return formatSchedule({ start: Date.parse(start), end: Date.parse(end) }, createFormatter('de-DE'), '2027-01-11');
}

test('a range within the shown day has only its times', () => {
  expect(formatRange('2027-01-11T08:30', '2027-01-11T10:00')).toBe('08:30 – 10:00');
});

test('an empty range has one time', () => {
  expect(formatRange('2027-01-11T08:30', '2027-01-11T08:30')).toBe('08:30');
});

test('a range on another day names that day once', () => {
  expect(formatRange('2027-01-08T14:00', '2027-01-08T16:00')).toBe('Fr., 8. Jan., 14:00 – 16:00');
});

test('a range over several days names the first and the last', () => {
  expect(formatRange('2027-01-11T08:00', '2027-01-13T16:00')).toBe('Mo., 11. Jan., 08:00 – Mi., 13. Jan., 16:00');
});
