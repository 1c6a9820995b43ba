import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

/**
 * Runs the Expo CLI without telemetry and, by default, without network access. Expo Go on an iPhone
 * requires a signed-in CLI, and therefore `EXPO_OFFLINE=0`.
 */
export function spawnExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...environment,
    },
    stdio,
  });
}
