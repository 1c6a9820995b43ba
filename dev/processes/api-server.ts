import { spawn, type ChildProcess } from 'node:child_process';
import { SERVER_DIRECTORY } from '../paths';
import { waitForListening, waitForSuccess } from './child-process';

export type ServerEnvironment = Record<string, string>;

export type StdoutMode = 'inherit' | 'ignore';

export interface Login {
  fullName: string;
  email: string;
  password: string;
}

export function spawnServerScript(
  args: string[],
  environment: ServerEnvironment,
  stdout: StdoutMode,
): ChildProcess {
  return spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['pipe', stdout, 'inherit'],
  });
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return waitForSuccess(
    spawnServerScript(['src/commands/migrate.ts'], { DATABASE_URL: databaseUrl }, 'ignore'),
  );
}

export function createStaffUser(
  databaseUrl: string,
  { email, fullName, password }: Login,
): Promise<void> {
  const args = ['src/commands/create-staff-user.ts', '--email', email, '--full-name', fullName];
  const child = spawnServerScript(args, { DATABASE_URL: databaseUrl }, 'ignore');
  child.stdin?.end(`${password}\n`);
  return waitForSuccess(child);
}

export async function startApiServer(
  port: number,
  environment: ServerEnvironment,
  stdout: StdoutMode = 'inherit',
): Promise<ChildProcess> {
  const defaults = {
    PORT: String(port),
    MAIL_FROM: 'Croquis <croquis@example.com>',
    LOG_LEVEL: 'warn',
  };
  const child = spawnServerScript(['src/main.ts'], { ...defaults, ...environment }, stdout);
  await waitForListening(child, `http://127.0.0.1:${port}/health`);
  return child;
}
