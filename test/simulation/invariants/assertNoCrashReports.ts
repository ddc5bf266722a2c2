import { InjectedStorageError } from '../world/launchProcess';
import type { World } from '../world/World';
import { InvariantViolation } from './InvariantViolation';

/** No sync ends in an unexpected error, the injected storage failures aside. */
export function assertNoCrashReports({ phones }: World): void {
  for (const { device, userId } of phones) {
    const report = device.crashReporter.reports.find(({ error }) => !(error instanceof InjectedStorageError));
    if (report) throw new InvariantViolation(assertNoCrashReports, { userId, ...report });
  }
}
