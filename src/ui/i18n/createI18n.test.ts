import { flattenObject, mapValues } from 'es-toolkit';

import { CATALOGUES, createI18n } from './createI18n';

const TRANSLATED_LANGUAGES = ['de', 'es', 'fr'] as const;

function listKeys(catalogue) {
  return Object.keys(flattenObject(catalogue)).sort();
}

function getPlaceholdersByKey(catalogue) {
  return mapValues(flattenObject(catalogue), (text) => new Set(text.match(/{{.+?}}/g)));
}

test.each(TRANSLATED_LANGUAGES)('the %s catalogue has the same keys as the English one', (language) => {
  expect(listKeys(CATALOGUES[language])).toEqual(listKeys(CATALOGUES.en));
});

test.each(TRANSLATED_LANGUAGES)('every %s text has the same placeholders as the English one', (language) => {
  expect(getPlaceholdersByKey(CATALOGUES[language])).toEqual(getPlaceholdersByKey(CATALOGUES.en));
});

test('a regional locale uses the catalogue of its language', () => {
  expect(createI18n('de-AT').translate('common:cancel')).toBe('Abbrechen');
});

test('an unsupported language falls back to English, plurals included', () => {
  expect(createI18n('pl-PL').translate('settings:badge.conflict', { count: 3 })).toBe('3 conflicts');
});

test('an interpolated value is neither escaped nor translated', () => {
  const message = 'a <b & $t(common:cancel)';

  expect(createI18n('en').translate('account:serverMessage', { message })).toBe(`Odoo says: ${message}`);
});
