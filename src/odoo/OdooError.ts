import type { Rejection } from '../domain/outbox';

/**
 * `unreachable`: something other than Odoo answered, such as a captive portal.
 * `serverBusy`: HTTP 408, 429 or 5xx, or a serialization failure.
 * `invalidResponse`: truncated JSON or an unexpected shape.
 */
export type RetryReason = 'network' | 'timeout' | 'unreachable' | 'serverBusy' | 'invalidResponse' | 'responseTooLarge';

/** The outcome is unknown: a write may have committed, or may still commit. */
export class RetryableError extends Error {
  override readonly name = 'RetryableError';
  readonly reason: RetryReason;

  constructor(reason: RetryReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** The session cookie is absent or expired. Nothing was written. */
export class AuthenticationRequiredError extends Error {
  override readonly name = 'AuthenticationRequiredError';
}

/** The server definitely did not do what was asked, and the same request would fail again. */
export class RejectedError extends Error {
  override readonly name = 'RejectedError';
  readonly rejection: Rejection;
  /** The Python class of an RPC error, such as `odoo.exceptions.AccessError`. */
  readonly exceptionName: string | null;

  constructor(rejection: Rejection, exceptionName: string | null = null) {
    super(`request rejected with ${JSON.stringify(rejection)}, exceptionName ${exceptionName}`);
    this.rejection = rejection;
    this.exceptionName = exceptionName;
  }
}
