import { createFormatter } from './createFormatter';
import type { FieldDefinition, FieldValue } from './field';
import { convertHtmlToText } from './html/convertHtmlToText';
import { formatDecimal } from './parseDecimal';
import { isStoredFile } from './storedFile';
import type { Localization } from './translate';
import type { TemplateField } from './worksheet/template';

type FormattedField = FieldDefinition & Pick<TemplateField, 'widget' | 'unit'>;

/** Returns `value` as plain text for a reader. An empty value gives `''`, except that a boolean gives "No". */
export function formatFieldValue(
  field: FormattedField,
  value: FieldValue,
  { locale, translate }: Localization,
): string {
  if (field.type === 'boolean') return translate(value ? 'worksheet:yes' : 'worksheet:no');
  if (value === null || typeof value === 'boolean') return '';
  if (Array.isArray(value)) return value.map((choice) => choice.name).join(', ');
  if (isStoredFile(value)) return value.signerName ?? value.fileName;
  if (typeof value === 'object') return value.name;
  if (field.type === 'selection') return field.options?.find(({ id }) => id === value)?.name ?? String(value);
  if (typeof value === 'number') return formatNumericValue(field, value, locale);
  if (field.type === 'date') return createFormatter(locale).formatDate(value);
  return field.type === 'html' ? convertHtmlToText(value) : value;
}

function formatNumericValue(field: FormattedField, value: number, locale: string): string {
  if (field.type === 'datetime') return createFormatter(locale).formatDateTime(value);
  if (field.widget === 'percentage') return `${formatDecimal(value * 100, locale)} %`;
  const text = formatQuantity(field, value, locale);
  return field.unit ? `${text} ${field.unit}` : text;
}

function formatQuantity({ type, decimalDigitCount = 2 }: FormattedField, value: number, locale: string): string {
  if (type === 'duration') return createFormatter(locale).formatHours(value);
  if (type !== 'monetary') return formatDecimal(value, locale);
  return value.toLocaleString(locale, {
    minimumFractionDigits: Math.min(decimalDigitCount, 6),
    maximumFractionDigits: 6,
  });
}
