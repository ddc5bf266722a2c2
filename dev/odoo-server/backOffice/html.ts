import { escape } from 'es-toolkit';

export interface Markup {
  source: string;
}

function formatValue(value: unknown): string {
  if (Array.isArray(value)) return value.map(formatValue).join('');
  if (typeof value === 'object' && value !== null && 'source' in value) return String(value.source);
  return value === false || value === null || value === undefined ? '' : escape(String(value));
}

/** A template tag that escapes every interpolated value except `Markup`. */
export function html(strings: TemplateStringsArray, ...values: unknown[]): Markup {
  return { source: String.raw({ raw: strings }, ...values.map(formatValue)) };
}

export function renderOptions(options: [value: unknown, label: unknown][], selectedValue?: unknown): Markup[] {
  return options.map(
    ([value, label]) => html`<option value="${value}" ${value === selectedValue && 'selected'}>${label}</option>`,
  );
}
