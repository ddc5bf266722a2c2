import { sanitizeFileName } from './sanitizeFileName';

test('a name with spaces and accents is unchanged', () => {
  expect(sanitizeFileName('Prüfbericht Müller (2).pdf')).toBe('Prüfbericht Müller (2).pdf');
});

test.each([
  ['../../SQLite/field-service.db', '_.._SQLite_field-service.db'],
  ['..', 'file'],
  ['%2e%2e%2fa.pdf', '_2e_2e_2fa.pdf'],
])('the name %s cannot leave its directory', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test('a long name is shortened and keeps its extension', () => {
  expect(sanitizeFileName(`${'a'.repeat(300)}.pdf`)).toBe(`${'a'.repeat(56)}.pdf`);
});
