import { formatAnswerText, parseAnswerText } from './answerText';

test.each([
  ['1:30', 1.5],
  ['1:30 h', 1.5],
  [':45', 0.75],
  ['-0:30', -0.5],
  ['1h30', 1.5],
  ['1 h 30 min', 1.5],
  ['90 min', 1.5],
  ['1,5 h', 1.5],
  ['2', 2],
])('the duration %p is %p hours', (text, value) => {
  expect(parseAnswerText({ type: 'duration' }, text, null, 'de-DE')).toEqual({ value });
});

test.each([
  ['duration', '1:75', 'invalidDuration'],
  ['integer', '2,5', 'invalidInteger'],
  ['integer', '5414488000000', 'integerTooLarge'],
  ['float', '1.250', 'ambiguousNumber'],
  ['float', '123,.,123', 'invalidNumber'],
])('the %s %p has no value and the error %s', (type, text, inputError) => {
  expect(parseAnswerText({ type }, text, 12, 'de-DE')).toEqual({ value: null, inputError });
});

test('a group separator in an integer is not ambiguous', () => {
  expect(parseAnswerText({ type: 'integer' }, '12.500', null, 'de-DE')).toEqual({ value: 12500 });
});

test('a typed percentage is stored as a fraction', () => {
  expect(parseAnswerText({ type: 'float', widget: 'percentage' }, '92,3', null, 'de-DE')).toEqual({ value: 0.923 });
});

test('a fraction is edited as a percentage', () => {
  expect(formatAnswerText({ type: 'float', widget: 'percentage' }, 0.923, 'de-DE')).toBe('92,3');
});

test('a blank text is no answer', () => {
  expect(parseAnswerText({ type: 'multiline' }, ' \n', 'Leak', 'en-GB')).toEqual({ value: null });
});

test('an HTML answer keeps the markup of unchanged lines', () => {
  const { value } = parseAnswerText({ type: 'html' }, 'Check flue\na <b', '<p>Check <b>flue</b></p>', 'en-GB');

  expect(value).toBe('<p>Check <b>flue</b></p><p>a &lt;b</p>');
});
