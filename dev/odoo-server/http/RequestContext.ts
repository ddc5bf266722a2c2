import type { Registry } from '../orm/Environment';
import type { Session, SessionStore } from './createSessionStore';

export interface HostingOptions {
  /** Lists two databases, and answers a request without a session with HTTP 404. */
  isMultiDatabase?: boolean;
  isDatabaseListDisabled?: boolean;
}

export interface RequestContext extends HostingOptions {
  registry: Registry;
  sessionStore: SessionStore;
  session: Session;
}
