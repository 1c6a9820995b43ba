import type { ChildProcess } from 'node:child_process';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { executeStatement, getNamedDatabase } from '../server/test/support/scratch-database';
import { startSmtpServer } from '../server/test/support/smtp-server';
import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { createStaffUser, migrateDatabase, startApiServer } from './processes/api-server';
import { stopProcess, waitForListening } from './processes/child-process';
import { spawnExpo } from './processes/expo';
import { STAFF_LOGIN, STUDENT_LOGIN } from './seed/logins';
import { seedDemoData } from './seed/seed-demo-data';

const JOB_POLL_INTERVAL_MS = 100;

const { values: options } = parseArgs({
  options: { empty: { type: 'boolean' }, reset: { type: 'boolean' } },
});
// A database belongs with the media files in one checkout, so each checkout has its own.
const checkoutId = hash('sha256', ROOT_DIRECTORY).slice(0, 6);
const database = getNamedDatabase(`croquis_${options.empty ? 'empty' : 'demo'}_${checkoutId}`);
const mediaDirectory = path.join(ROOT_DIRECTORY, '.data', database.name);
const seedMarkerPath = `${mediaDirectory}.seeded`;
const children: ChildProcess[] = [];

/** The address at which a phone on the same network reaches this computer. */
function getLanHost(): string {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? '127.0.0.1';
}

async function recreateDatabase(): Promise<void> {
  await rm(seedMarkerPath, { force: true });
  await rm(mediaDirectory, { recursive: true, force: true });
  await mkdir(mediaDirectory, { recursive: true });
  await database.dropDatabase();
  await database.createDatabase();
}

/** A failed job is excluded, because its retry can be hours away. */
async function waitForQueuedJobs(): Promise<void> {
  const statement = 'select from graphile_worker.jobs where last_error is null and run_at <= now()';
  while ((await executeStatement(database.url, statement)).rowCount) {
    await setTimeout(JOB_POLL_INTERVAL_MS);
  }
}

async function seedDatabase(apiUrl: string): Promise<void> {
  console.log(`Seeding ${database.name}…`);
  await createStaffUser(database.url, STAFF_LOGIN);
  if (!options.empty) await seedDemoData(apiUrl, database.url);
  await waitForQueuedJobs();
  await writeFile(seedMarkerPath, '');
}

async function startServices(): Promise<void> {
  const host = getLanHost();
  const apiPort = await getPort({ port: 3000 });
  const metroPort = await getPort({ port: 8081 });
  const previewPort = await getPort({ port: 8082 });
  const apiUrl = `http://${host}:${apiPort}`;
  const loopbackApiUrl = `http://127.0.0.1:${apiPort}`;
  const phoneUrl = `exp://${host}:${metroPort}`;
  const previewUrls = [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`];

  const needsSeed = !(await database.checkExists()) || !existsSync(seedMarkerPath) || options.reset;
  if (needsSeed) await recreateDatabase();
  await migrateDatabase(database.url);

  const smtpServer = await startSmtpServer(({ subject, text }) => {
    // Seeding sends a mail for each demo enrollment.
    if (existsSync(seedMarkerPath)) console.log(`\nMail: ${subject}\n${text}`);
  });
  const redirectUris = [
    'croquis://auth',
    `${phoneUrl}/--/auth`,
    ...previewUrls.map((url) => `${url}/auth`),
  ];
  children.push(
    await startApiServer(apiPort, {
      HOST: '0.0.0.0',
      PUBLIC_URL: apiUrl,
      DATABASE_URL: database.url,
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_URL: smtpServer.url,
      CORS_ORIGINS: previewUrls.join(),
      AUTH_REDIRECT_URIS: redirectUris.join(),
    }),
  );
  if (needsSeed) await seedDatabase(loopbackApiUrl);

  const preview = spawnExpo(
    PREVIEW_DIRECTORY,
    ['start', '--web', '--port', String(previewPort)],
    { EXPO_PUBLIC_API_URL: loopbackApiUrl, BROWSER: 'none' },
    ['ignore', 'ignore', 'inherit'],
  );
  const metro = spawnExpo(ROOT_DIRECTORY, ['start', '--port', String(metroPort)], {
    API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  });
  children.push(preview, metro);
  await waitForListening(preview, `http://127.0.0.1:${previewPort}/status`);
  await waitForListening(metro, `http://127.0.0.1:${metroPort}/status`);

  console.log(`
Croquis is running. Press Ctrl-C to stop.

  Browser preview  ${previewUrls[0]}
  Expo Go, SDK 57  ${phoneUrl}
  API              ${apiUrl}

  Staff            ${STAFF_LOGIN.email}  ${STAFF_LOGIN.password}`);
  if (!options.empty)
    console.log(`  Student          ${STUDENT_LOGIN.email}  ${STUDENT_LOGIN.password}`);
}

async function stopServices(exitCode: number): Promise<never> {
  await Promise.all(children.map((child) => stopProcess(child)));
  process.exit(exitCode);
}

process.on('SIGINT', () => stopServices(0));
process.on('SIGTERM', () => stopServices(0));

startServices()
  // Metro reads the keyboard, so Ctrl-C can arrive as its exit.
  .then(() => Promise.race(children.map((child) => once(child, 'exit'))))
  .then(
    () => stopServices(0),
    (error: Error) => {
      console.error(error.message);
      return stopServices(1);
    },
  );
