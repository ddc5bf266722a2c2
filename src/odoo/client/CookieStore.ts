/** Holds the value of Odoo's `session_id` cookie. The client reads it for every request. */
export interface CookieStore {
  getSessionId(): Promise<string | null>;
  setSessionId(sessionId: string): Promise<void>;
}

/** Returns a store for a session that is not persisted, such as one whose sign-in is not complete. */
export function createMemoryCookieStore(initialSessionId: string | null = null): CookieStore {
  let storedSessionId = initialSessionId;
  return {
    getSessionId: async () => storedSessionId,
    setSessionId: async (sessionId) => {
      storedSessionId = sessionId;
    },
  };
}
