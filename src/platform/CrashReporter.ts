/** Reports carry the app version, the sync stage, the error's type and its stack, and nothing about the user. */
export interface CrashReporter {
  /** Never throws. The report is queued while the phone is offline. */
  reportError(error: unknown): void;
  /** `null` when no sync is running. */
  setSyncStage(syncStage: string | null): void;
}
