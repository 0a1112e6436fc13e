import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH } from './paths.ts';

/** Runs an Expo command offline. Its output appears only in the error if it fails. */
export async function runExpo(
  directory: string,
  args: string[],
  env: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: directory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
