import type { Database } from '../database/Database';
import type { ServerProfile } from '../domain/account';
import type { Translate } from '../domain/translate';
import type { OdooGateway } from '../odoo/OdooGateway';
import type { CorePlatform } from '../platform/Platform';

/** What one run of push or pull needs. */
export interface SyncContext extends Pick<CorePlatform, 'clock' | 'crypto' | 'fileStore' | 'locale'> {
  database: Database;
  gateway: OdooGateway;
  serverProfile: ServerProfile;
  translate: Translate;
}
