import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 150;

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0)
    throw new Error(`"${child.spawnargs.join(' ')}" exited with code ${exitCode}`);
}

/** Resolves when `child` responds at `url`, and rejects if it exits first. */
export async function waitForListening(child: ChildProcess, url: string): Promise<void> {
  while (!hasExited(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`"${child.spawnargs.join(' ')}" exited before it responded at ${url}`);
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (hasExited(child)) return;
  child.kill(signal);
  await once(child, 'exit');
}
