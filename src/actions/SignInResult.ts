export type SignInRefusal =
  | 'invalidCredentials'
  | 'unknownDatabase'
  | 'unreachable'
  | 'fieldServiceMissing'
  | 'invalidCode'
  /** The server no longer accepts a code for this attempt, so the password has to be sent again. */
  | 'codeExpired'
  /** The login now belongs to another user than the one whose data is on the phone. */
  | 'differentUser'
  /** Odoo gave another cause, such as too many failed attempts. */
  | 'server';

export type SignInResult =
  | { status: 'signedIn' }
  /** After `invalidCode` or `unreachable`, the same `submitCode` can be called again. */
  | { status: 'totpRequired'; submitCode(code: string): Promise<SignInResult> }
  /** `message` is the server's own, when it gave one. */
  | { status: 'refused'; reason: SignInRefusal; message?: string };
