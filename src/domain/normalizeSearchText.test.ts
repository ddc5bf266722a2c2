import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['O’Brien', "o'brien"],
  ['Valve 1/2”', 'valve 1/2"'],
  ['PV–100', 'pv-100'],
])('the typographic punctuation of %p becomes %p', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
