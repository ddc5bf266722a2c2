import type { CrashReporter } from '../../src/platform/CrashReporter';

export interface CrashReport {
  error: unknown;
  syncStage: string | null;
}

export interface FakeCrashReporter extends CrashReporter {
  reports: CrashReport[];
}

export function createFakeCrashReporter(onReport?: (report: CrashReport) => void): FakeCrashReporter {
  const reports: CrashReport[] = [];
  let currentStage: string | null = null;

  return {
    reports,
    reportError(error) {
      const report = { error, syncStage: currentStage };
      reports.push(report);
      onReport?.(report);
    },
    setSyncStage(syncStage) {
      currentStage = syncStage;
    },
  };
}
