import type { CookieStore } from '../odoo/client/CookieStore';
import type { SecureStore } from '../platform/SecureStore';

const SESSION_ID_KEY = 'odooSessionId';

/** The secure store cannot be read, as on a locked phone. It says nothing about the session. */
export class SecureStoreUnavailableError extends Error {
  override readonly name = 'SecureStoreUnavailableError';
}

export function storeSessionId(secureStore: SecureStore, sessionId: string | null): Promise<void> {
  return sessionId === null ? secureStore.deleteItem(SESSION_ID_KEY) : secureStore.setItem(SESSION_ID_KEY, sessionId);
}

export async function findSessionId(secureStore: SecureStore): Promise<string | null> {
  try {
    return await secureStore.getItem(SESSION_ID_KEY);
  } catch (cause) {
    throw new SecureStoreUnavailableError(`reading key ${SESSION_ID_KEY} failed`, { cause });
  }
}

/** Returns the cookie store of one sync run, which persists every rotation of `initialSessionId`. */
export function createSecureCookieStore(secureStore: SecureStore, initialSessionId: string): CookieStore {
  let currentSessionId = initialSessionId;
  return {
    getSessionId: async () => currentSessionId,
    async setSessionId(sessionId) {
      currentSessionId = sessionId;
      await storeSessionId(secureStore, sessionId);
    },
  };
}
