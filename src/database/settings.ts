import type { PhotoTarget } from '../domain/photo';
import { INITIAL_CURSOR, type HistoryCursor, type PullCursor } from '../domain/pullCursor';
import type { TaskId } from '../domain/task';
import type { Schedule, TaskChange } from '../domain/taskChanges';
import type { Timestamp } from '../domain/time';
import type { Database } from './Database';
import { decodeJson, encodeJson } from './tables/columnTypes';

/** The technician's preferences, and what one sync leaves for the next. */
interface Settings {
  isWifiOnly: boolean;
  /** Set while the camera is open. */
  pendingPhotoTarget: PhotoTarget | null;
  /** The changes that the technician has not dismissed yet. */
  taskChanges: TaskChange[];
  /** The schedule at the last pull. `null` before the first. */
  schedule: Schedule | null;
  /** The tasks whose worksheet, messages, files and history have all been pulled. */
  downloadedTaskIds: TaskId[];
  /** `null` makes the next sync detect the server profile. */
  profileDetectedAt: Timestamp | null;
  /** When the templates were last read without reusing the stored ones. */
  templatesReloadedAt: Timestamp | null;
  productCursor: PullCursor;
  historyCursors: HistoryCursor[];
}

const DEFAULT_SETTINGS: Settings = {
  isWifiOnly: false,
  pendingPhotoTarget: null,
  taskChanges: [],
  schedule: null,
  downloadedTaskIds: [],
  profileDetectedAt: null,
  templatesReloadedAt: null,
  productCursor: INITIAL_CURSOR,
  historyCursors: [],
};

export async function getSetting<Key extends keyof Settings>(database: Database, key: Key): Promise<Settings[Key]> {
  const row = await database.selectFrom('setting').select('value').where('key', '=', key).executeTakeFirst();
  return row ? (decodeJson(row.value) as Settings[Key]) : DEFAULT_SETTINGS[key];
}

export async function storeSetting<Key extends keyof Settings>(
  database: Database,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  await database
    .replaceInto('setting')
    .values({ key, value: encodeJson<unknown>(value) })
    .execute();
}
