import { z } from 'zod';

import type { Account } from '../../domain/account';
import type { OdooClient } from '../client/OdooClient';
import { readRoute } from '../client/sendRpc';
import { optionalText } from '../orm/valueSchemas';

export type SessionUser = Pick<Account, 'userId' | 'login' | 'userName' | 'language'>;

export const sessionUserSchema = z
  .object({ uid: z.number(), username: z.string(), name: z.string(), user_context: z.object({ lang: optionalText }) })
  .transform((session): SessionUser => ({
    userId: session.uid,
    login: session.username,
    userName: session.name,
    language: session.user_context.lang ?? 'en_US',
  }));

export function readSessionUser(client: OdooClient): Promise<SessionUser> {
  return readRoute(client, '/web/session/get_session_info', {}, sessionUserSchema);
}
