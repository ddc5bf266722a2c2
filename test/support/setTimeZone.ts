import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env, and Node applies only a change of the real one.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(SYSTEM_TIME_ZONE));

/** Sets the phone's time zone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}
