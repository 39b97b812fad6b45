import { execFileSync } from 'node:child_process';

/** Runs Expo's CLI offline and returns its standard output. */
export function runExpoCli(args: string[], projectRoot = process.cwd()): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
