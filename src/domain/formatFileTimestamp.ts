import { lightFormat } from 'date-fns/lightFormat';

import type { Timestamp } from './time';

/** Returns the local time in a form that sorts by name and that every file system accepts. */
export function formatFileTimestamp(timestamp: Timestamp): string {
  return lightFormat(timestamp, 'yyyy-MM-dd HH-mm-ss');
}
