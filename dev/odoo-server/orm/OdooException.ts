export const ACCESS_ERROR = 'odoo.exceptions.AccessError';
export const USER_ERROR = 'odoo.exceptions.UserError';
export const VALIDATION_ERROR = 'odoo.exceptions.ValidationError';
export const VALUE_ERROR = 'builtins.ValueError';
export const TYPE_ERROR = 'builtins.TypeError';

/** A Python exception, which an RPC response reports under HTTP 200. */
export class OdooException extends Error {
  readonly className: string;
  readonly code: number;

  constructor(className: string, message: string, code = 0) {
    super(message);
    this.className = className;
    this.code = code;
  }
}
