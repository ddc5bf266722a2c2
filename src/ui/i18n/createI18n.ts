import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Translate } from '../../domain/translate';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    // Listing every namespace makes each `namespace:key` a valid argument of `t`.
    defaultNS: ['common', ...(keyof typeof en)[]];
    resources: typeof en;
  }
}

export const CATALOGUES = { de, en, es, fr };

/** Returns the catalogue in the language of `locale`, or in English. It involves no React. */
export function createI18n(locale: string): { i18n: I18n; translate: Translate } {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: CATALOGUES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return { i18n, translate: i18n.t as unknown as Translate };
}
