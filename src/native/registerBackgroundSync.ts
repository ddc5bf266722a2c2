import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { CrashReporter } from '../platform/CrashReporter';

const TASK_NAME = 'sync';

/** The shortest interval that Android allows. Both systems treat it as a lower bound. */
const MIN_INTERVAL_MINUTES = 15;

/** Call this at an entry point's module scope: a background launch evaluates the entry point and mounts no view. */
export function registerBackgroundSync(runSync: () => Promise<unknown>, crashReporter: CrashReporter): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runSync();
      return BackgroundTaskResult.Success;
    } catch (error) {
      crashReporter.reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(crashReporter.reportError);
}
