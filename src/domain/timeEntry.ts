import type { TaskRecord } from './taskRecord';
import type { LocalDate, Timestamp } from './time';

/** The fields of a time entry that the server stores. */
export type TimeEntryValues = {
  date: LocalDate;
  hours: number;
  description: string | null;
  isTravel: boolean;
};

export interface TimeEntry extends TaskRecord, TimeEntryValues {
  /** `null` for an entry that was not timed on this phone. */
  startedAt: Timestamp | null;
  /** A running entry has 0 `hours` and no outbox operation. At most one entry is running. */
  isRunning: boolean;
}
