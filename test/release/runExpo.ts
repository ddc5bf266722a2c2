import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs the Expo CLI as a release build does, and throws with its output if it fails. */
export function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, NODE_ENV: 'production', JEST_WORKER_ID: undefined, EXPO_OFFLINE: '1', ...environment },
    stdio: 'pipe',
  });
}
