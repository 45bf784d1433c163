import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a workspace and returns its standard output. */
export const runExpoCli = async (
  workspace: 'app' | 'dev',
  args: string[],
): Promise<string> => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, ...args],
    {
      cwd: new URL(`../../${workspace}/`, import.meta.url),
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      maxBuffer: Infinity,
    },
  );
  return stdout;
};
