const SAFE_URL_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;

/** Whether `url` may be handed to another app. Other schemes can run code or read local files. */
export function isSafeUrl(url: string): boolean {
  return SAFE_URL_PATTERN.test(url);
}

/** Returns the URL that dials the first number in `phone`, which the office typed freely. */
export function createPhoneUrl(phone: string): string {
  const firstNumber = /\+?\(?\d[\d\s()./–-]*/.exec(phone)?.[0] ?? '';
  // In `+49 (0)30 …`, the trunk prefix in parentheses is not dialled.
  const dialledNumber = firstNumber.startsWith('+') ? firstNumber.replace('(0)', '') : firstNumber;
  return `tel:${dialledNumber.replace(/[^\d+]/g, '')}`;
}

/** Encodes `email`, so that a `?` in it cannot add a recipient or a body. */
export function createEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email.trim()).replaceAll('%40', '@')}`;
}
