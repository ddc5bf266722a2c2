import { z } from 'zod';

import { AuthenticationRequiredError, RejectedError, RetryableError } from '../OdooError';

export const ACCESS_DENIED = 'odoo.exceptions.AccessDenied';
export const ACCESS_ERROR = 'odoo.exceptions.AccessError';
export const DATABASE_CONNECTION_ERROR = 'psycopg2.OperationalError';
export const MISSING_ERROR = 'odoo.exceptions.MissingError';
export const VALUE_ERROR = 'builtins.ValueError';

/** The model is denied or not installed. Odoo 17 raises `KeyError` for the latter, later versions `NotFound`. */
export const MODEL_UNAVAILABLE_ERRORS = [ACCESS_ERROR, 'werkzeug.exceptions.NotFound', 'builtins.KeyError'];

const SESSION_EXPIRED_CODE = 100;

const TRANSIENT_ERRORS = [
  DATABASE_CONNECTION_ERROR,
  'odoo.exceptions.ConcurrencyError',
  'psycopg2.InterfaceError',
  'psycopg2.errors.AdminShutdown',
  'psycopg2.errors.DeadlockDetected',
  'psycopg2.errors.LockNotAvailable',
  'psycopg2.errors.QueryCanceled',
  'psycopg2.errors.SerializationFailure',
  'psycopg2.pool.PoolError',
];

export const rpcErrorSchema = z.object({ code: z.number(), data: z.object({ name: z.string(), message: z.string() }) });

export type RpcError = z.infer<typeof rpcErrorSchema>;

/** Classifies by exception name, because messages are translated. */
export function classifyRpcError({ code, data: { name, message } }: RpcError): Error {
  if (code === SESSION_EXPIRED_CODE) return new AuthenticationRequiredError(`RPC error code ${code}`);
  if (TRANSIENT_ERRORS.includes(name)) return new RetryableError('serverBusy', `RPC exception ${name}`);
  return new RejectedError({ reason: 'server', message }, name);
}

/** Returns the result of `request`, or `null` when the server raises one of `exceptionNames`. */
export async function catchExceptions<Result>(
  exceptionNames: string[],
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof RejectedError && exceptionNames.includes(error.exceptionName ?? '')) return null;
    throw error;
  }
}
