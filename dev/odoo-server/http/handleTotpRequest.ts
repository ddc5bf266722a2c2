import { computeTotpCode, TOTP_STEP_MS } from './computeTotpCode';
import { createHtmlResponse, createRedirectResponse, type HttpRequest, type HttpResponse } from './HttpMessage';
import type { RequestContext } from './RequestContext';

/** The second step of a sign-in is an HTML form: a redirect is success, and the form again is a wrong code. */
export function handleTotpRequest(
  { registry, sessionStore, session }: RequestContext,
  request: HttpRequest,
): HttpResponse {
  if (session.userId !== null) return createRedirectResponse('/odoo');
  if (session.pendingUserId === null) return createRedirectResponse('/web/login');

  const csrfToken = `csrf_${session.id}`;
  const formResponse = createHtmlResponse(
    200,
    `<form method="POST"><input type="hidden" name="csrf_token" value="${csrfToken}"/><input name="totp_token"/></form>`,
  );
  if (request.method === 'GET') return formResponse;

  const form = new URLSearchParams(request.body);
  if (form.get('csrf_token') !== csrfToken)
    return createHtmlResponse(400, '<p>Session expired (invalid CSRF token)</p>');
  const secret = String(registry.models.get('res.users')?.records[session.pendingUserId]?.totp_secret);
  const validCodes = [-1, 0, 1].map((step) => computeTotpCode(secret, registry.getTime() + step * TOTP_STEP_MS));
  if (!validCodes.includes(form.get('totp_token')?.replace(/\s/g, '') ?? '')) return formResponse;

  session.userId = session.pendingUserId;
  session.pendingUserId = null;
  sessionStore.rotateSession(session);
  return createRedirectResponse('/odoo');
}
