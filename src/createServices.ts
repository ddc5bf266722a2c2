import type { i18n as I18n } from 'i18next';

import type { AccountContext } from './actions/AccountContext';
import { openDatabase } from './database/openDatabase';
import type { CorePlatform } from './platform/Platform';
import { createSyncScheduler } from './sync/createSyncScheduler';
import { createI18n } from './ui/i18n/createI18n';

export interface Services extends AccountContext {
  i18n: I18n;
}

/** The composition root. It involves no React and starts no sync, so a background launch can use it. */
export async function createServices(platform: CorePlatform): Promise<Services> {
  const services = { ...platform, ...(await openDatabase(platform.sqliteConnection)), ...createI18n(platform.locale) };
  return { ...services, syncScheduler: createSyncScheduler(services) };
}
