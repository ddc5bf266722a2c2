import {
  createFakeCorePlatform,
  type FakeCorePlatform,
  type FakeCorePlatformOptions,
} from '../../dev/fakes/createFakeCorePlatform';
import { createNodeSqliteConnection } from './createNodeSqliteConnection';

/** Monday 11 January 2027, 08:00 in the local time zone. */
export const TEST_START_TIME = new Date(2027, 0, 11, 8).getTime();

async function rejectRequest(url: string): Promise<never> {
  throw new TypeError(`Network request failed: createTestPlatform has no fetch option for url ${url}`);
}

/** Returns a fake phone with real SQLite. Without `options.fetch` it reaches no server. */
export function createTestPlatform(options: Partial<FakeCorePlatformOptions> = {}): FakeCorePlatform {
  const {
    fetch = rejectRequest,
    sqliteConnection = createNodeSqliteConnection(),
    startTime = TEST_START_TIME,
  } = options;
  return createFakeCorePlatform({ ...options, fetch, sqliteConnection, startTime });
}
