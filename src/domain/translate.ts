/** Returns the text for a `namespace:key` of the i18n catalogue. Interpolated `values` are not escaped. */
export type Translate = (key: string, values?: Record<string, string | number>) => string;

export interface Localization {
  locale: string;
  translate: Translate;
}
