import { attempt } from 'es-toolkit';

export type ServerUrlResult =
  /** `databaseName` is the `db` parameter of a pasted link. */
  | { status: 'valid'; serverUrl: string; databaseName: string | null }
  /** The address uses http, which would expose the password. */
  | { status: 'insecure' }
  | { status: 'invalid' };

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\//i;
const HOSTNAME_PATTERN = /^(([\p{L}\d_-]+\.)*[\p{L}\d_-]+\.?|\[[\da-f:]+\])$/u;
/** What e-mail and chat apps put around a link: invisible format characters, quotes and angle brackets. */
const PASTED_CHARACTER_PATTERN = /[\p{Cf}"“”<>]/gu;

/** Reduces a typed host name, or a link copied from Odoo, to its https origin. */
export function normalizeServerUrl(text: string): ServerUrlResult {
  const address = text.replace(PASTED_CHARACTER_PATTERN, '').trim().replace(/\.$/, '');
  const [, url] = attempt(() => new URL(SCHEME_PATTERN.test(address) ? address : `https://${address}`));
  if (url?.protocol === 'http:') return { status: 'insecure' };
  if (url?.protocol !== 'https:' || !HOSTNAME_PATTERN.test(url.hostname)) return { status: 'invalid' };

  // Both parse as URLs, and the password would go to a host that the user did not mean.
  const isEmailAddress = url.username !== '';
  const isSchemeWithoutColon = ['http', 'https'].includes(url.hostname);
  if (isEmailAddress || isSchemeWithoutColon) return { status: 'invalid' };

  return { status: 'valid', serverUrl: url.origin.toLowerCase(), databaseName: url.searchParams.get('db') || null };
}
