import type { Database } from '../database/Database';
import type { Translate } from '../domain/translate';
import type { CorePlatform } from '../platform/Platform';

/** What an offline action needs. It has no network: actions and sync meet only in the database. */
export interface ActionContext extends Pick<
  CorePlatform,
  'clock' | 'crypto' | 'fileStore' | 'imageProcessor' | 'locale' | 'pdfRenderer'
> {
  database: Database;
  translate: Translate;
}
