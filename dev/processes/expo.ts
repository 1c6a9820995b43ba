import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

/** Runs the Expo CLI without network access or telemetry. */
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
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...environment,
    },
    stdio,
  });
}
