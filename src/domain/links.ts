const SAFE_URL_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
/** The 15 digits of E.164, after the international prefix `00`. */
const MAX_PHONE_DIGIT_COUNT = 17;

/** Whether `url` may be handed to another app. Other schemes can run code or read local files. */
export function isSafeUrl(url: string): boolean {
  return SAFE_URL_PATTERN.test(url);
}

/** Returns the URL that dials the first number in `phone`, which the office typed freely. */
export function createPhoneUrl(phone: string): string {
  const numbers = /(\+ ?)?\(?\d[\d\s()./‐‑–-]*/.exec(phone)?.[0] ?? '';
  // A spaced slash or dash can follow an area code, or separate two numbers.
  const hasSeveralNumbers = numbers.replace(/\D/g, '').length > MAX_PHONE_DIGIT_COUNT;
  const firstNumber = hasSeveralNumbers ? numbers.replace(/^(.{9,}?)\s[/–-]\s.*/, '$1') : numbers;
  // After a country code, as in `+49 (0)30 …`, the trunk prefix is not dialled.
  return `tel:${firstNumber.replace(/(\d)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

/** Encodes `email`, so that a `?` in it cannot add a recipient or a body. */
export function createEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email.trim()).replaceAll('%40', '@')}`;
}
