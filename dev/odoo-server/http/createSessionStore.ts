const ROTATION_INTERVAL_MS = 3 * 3_600_000;
const ROTATION_GRACE_MS = 2 * 60_000;

export interface Session {
  id: string;
  userId: number | null;
  /** The user who has given the password and still owes a TOTP code. */
  pendingUserId: number | null;
  rotatedAt: number;
}

export interface SessionStore {
  /** Returns the session of a `Cookie` header, or a new anonymous one. Its `id` can differ from the cookie's. */
  openSession(cookie: string): Session;
  /** Gives the session a new id. The old one keeps working for `graceMs`. */
  rotateSession(session: Session, graceMs?: number): void;
  expireSessions(): void;
}

/** Rotates session ids as Odoo 19 does. */
export function createSessionStore(getTime: () => number): SessionStore {
  const entries = new Map<string, { session: Session; expiresAt: number }>();
  let issuedIdCount = 0;

  function rotateSession(session: Session, graceMs = 0): void {
    if (graceMs > 0) entries.set(session.id, { session, expiresAt: getTime() + graceMs });
    else entries.delete(session.id);
    issuedIdCount += 1;
    session.id = `fake_session_${issuedIdCount}`;
    session.rotatedAt = getTime();
    entries.set(session.id, { session, expiresAt: Infinity });
  }

  function openSession(cookie: string): Session {
    const entry = entries.get(/\bsession_id=([^;\s]+)/.exec(cookie)?.[1] ?? '');
    if (!entry || entry.expiresAt <= getTime()) {
      const session = { id: '', userId: null, pendingUserId: null, rotatedAt: 0 };
      rotateSession(session);
      return session;
    }
    if (getTime() - entry.session.rotatedAt >= ROTATION_INTERVAL_MS) rotateSession(entry.session, ROTATION_GRACE_MS);
    return entry.session;
  }

  return { openSession, rotateSession, expireSessions: () => entries.clear() };
}
