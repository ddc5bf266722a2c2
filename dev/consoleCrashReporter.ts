import { createFakeCrashReporter } from './fakes/createFakeCrashReporter';

export const consoleCrashReporter = createFakeCrashReporter(({ error, syncStage }) =>
  console.error(`Crash report, syncStage ${syncStage}:`, error),
);
