import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';

/** Runs `src/main.ts` on a free loopback port. */
export function spawnServerProcess(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'debug', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const outputLines = [];
  const stdout = createInterface(child.stdout).on('line', (line) => outputLines.push(line));
  createInterface(child.stderr).on('line', (line) => outputLines.push(line));
  const getOutput = () => outputLines.join('\n');

  /** Resolves with the next log entry that has `message`. */
  function waitForLogEntry(message) {
    return new Promise((resolve, reject) => {
      stdout.on('line', (line) => line.includes(`"msg":"${message}"`) && resolve(JSON.parse(line)));
      exitCode.then(() => reject(new Error(`server exited before "${message}":\n${getOutput()}`)));
    });
  }

  function sendSignal(signal) {
    child.kill(signal);
    return exitCode;
  }

  async function waitForListening() {
    const url = `http://127.0.0.1:${(await waitForLogEntry('listening')).address.port}`;
    const createClient = (user) =>
      supertest.agent(url).set(user ? { Authorization: `Bearer ${user.accessToken}` } : {});
    return { url, createClient, getOutput, waitForLogEntry, sendSignal };
  }

  return { sendSignal, waitForListening };
}
