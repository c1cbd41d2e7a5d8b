import { execFileSync } from 'node:child_process';

/** Runs `expo export` with `exportArguments`. Throws if it fails. */
export function runExpoExport(...exportArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
