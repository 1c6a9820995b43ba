import { mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, inject } from 'vitest';
import { parseConfig } from '../../src/config.ts';
import { closeDependencies, createDependencies } from '../../src/dependencies.ts';
import { cleanUpFilesJob } from '../../src/features/files/clean-up-files.job.ts';
import { enqueueJob } from '../../src/jobs/job.ts';
import { createScratchDatabase } from './scratch-database.ts';
import { spawnServerProcess } from './server-process.ts';
import { startSmtpServer } from './smtp-server.ts';
import { startTcpProxy } from './tcp-proxy.ts';

/**
 * A database, a media directory and an SMTP server for the server processes of one test file.
 * The processes connect through proxies, and the factories directly. Data persists between tests.
 */
export async function startTestDeployment({ onMail } = {}) {
  const scratchDatabase = await createScratchDatabase(inject('templateDatabaseName'));
  const mails = [];
  const smtpServer = await startSmtpServer((mail) => {
    mails.push(mail);
    return onMail?.(mail);
  });
  const databaseProxy = await startTcpProxy(scratchDatabase.url, 5432);
  const smtpProxy = await startTcpProxy(smtpServer.url);
  const environment = {
    DATABASE_URL: databaseProxy.url,
    PUBLIC_URL: 'https://learn.example.edu',
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'croquis-media-')),
    SMTP_URL: smtpProxy.url,
    MAIL_FROM: 'Croquis <croquis@example.com>',
  };
  const dependencies = createDependencies(
    parseConfig({ ...environment, DATABASE_URL: scratchDatabase.url, LOG_LEVEL: 'silent' }),
  );
  const serverProcesses = [];

  afterAll(async () => {
    await Promise.all(serverProcesses.map(({ sendSignal }) => sendSignal('SIGKILL')));
    databaseProxy.close();
    smtpProxy.close();
    await Promise.all([smtpServer.close(), closeDependencies(dependencies)]);
    await scratchDatabase.drop();
    await rm(environment.MEDIA_DIRECTORY, { recursive: true, force: true });
  });

  return {
    ...dependencies,
    databaseProxy,
    smtpProxy,
    listMails: ({ email }) => mails.filter((mail) => mail.to.value[0].address === email),
    startInstance(overrides = {}) {
      const serverProcess = spawnServerProcess({ ...environment, ...overrides });
      serverProcesses.push(serverProcess);
      return serverProcess.waitForListening();
    },
  };
}

/** Ignores scheduled jobs, whose presence depends on the time of day. */
export function waitForEmptyJobQueue({ database }) {
  const statement = "select from graphile_worker._private_jobs where payload -> '_cron' is null";
  const countJobs = async () => (await database.execute(statement)).rowCount;
  return expect.poll(countJobs).toBe(0);
}

/** Backdates the pending storage entries, and waits until an instance has run the clean-up job. */
export async function runFileCleanUp(deployment) {
  const markersDirectory = join(deployment.config.MEDIA_DIRECTORY, 'pending');
  for (const name of await readdir(markersDirectory)) {
    await utimes(join(markersDirectory, name), 0, 0);
  }
  await enqueueJob(deployment.database, cleanUpFilesJob, {});
  await waitForEmptyJobQueue(deployment);
}

/** The paths under MEDIA_DIRECTORY that are not a variant of a `files` row. */
export async function listOrphanPaths({ config, database }) {
  const entryPaths = (await database.query.files.findMany()).flatMap(({ storageId }) =>
    ['', 'original', 'thumbnail', 'text'].map((name) => join('files', storageId, name)),
  );
  const paths = await readdir(config.MEDIA_DIRECTORY, { recursive: true });
  return paths.filter((path) => !['files', 'pending', ...entryPaths].includes(path));
}
