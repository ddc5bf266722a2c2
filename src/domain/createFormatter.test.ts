import { setTimeZone } from '../../test/support/setTimeZone';
import { createFormatter } from './createFormatter';

test.each([
  [0, '0:00'],
  [0.08, '0:05'],
  [1.5, '1:30'],
  [1.999, '2:00'],
  [-0.25, '-0:15'],
])('%d hours are formatted as %s', (hours, expectedText) => {
  expect(createFormatter('en-GB').formatHours(hours)).toBe(expectedText);
});

test('a size uses the decimal separator of the locale', () => {
  expect(createFormatter('de-DE').formatByteCount(1_240_000)).toBe('1,2 MB');
});

test('T2: a local date keeps its day in a time zone west of UTC', () => {
  setTimeZone('America/Sao_Paulo');

  expect(createFormatter('de-DE').formatDate('2016-10-16')).toBe('16. Okt. 2016');
});
