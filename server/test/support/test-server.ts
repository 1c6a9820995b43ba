import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';
import { parseConfig } from '../../src/config.ts';
import { createApp } from '../../src/create-app.ts';
import { closeDependencies, createDependencies } from '../../src/dependencies.ts';
import { createRunnerOptions } from '../../src/jobs/job-runner.ts';
import { createScratchDatabase } from './scratch-database.ts';

function createFakeClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime: (durationMs) => (offsetMs += durationMs),
    resetTime: () => (offsetMs = 0),
  };
}

/** TRUNCATE would recreate the file of every table and index, which takes longer than most tests. */
async function deleteAllRows(pool) {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const tableNames = [...rows.map((row) => row.tablename), 'graphile_worker._private_jobs'];
  // In one statement, foreign keys are checked only after the last deletion.
  const deletions = tableNames.map((name, index) => `deletion_${index} as (delete from ${name})`);
  await pool.query(`lock table ${tableNames.join(', ')}; with ${deletions.join(', ')} select`);
}

async function emptySubdirectories(directory) {
  for (const name of await readdir(directory)) {
    await rm(join(directory, name), { recursive: true });
    await mkdir(join(directory, name));
  }
}

/** Starts the app on its own database, for one test file. Every test starts with no data. */
export async function startTestServer(environment = {}) {
  const scratchDatabase = await createScratchDatabase(inject('templateDatabaseName'));
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'croquis-media-'));
  const httpServer = createServer();
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  const config = parseConfig({
    DATABASE_URL: scratchDatabase.url,
    PUBLIC_URL: url,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Croquis <croquis@example.com>',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const sentMail = [];
  const dependencies = {
    ...createDependencies(config),
    clock: createFakeClock(),
    mailer: { sendMail: async (message) => sentMail.push(message) },
  };
  httpServer.on('request', createApp(dependencies));

  beforeEach(async () => {
    dependencies.clock.resetTime();
    sentMail.length = 0;
    await deleteAllRows(dependencies.database.$client);
    await emptySubdirectories(mediaDirectory);
  });

  afterAll(async () => {
    httpServer.close().closeAllConnections();
    await closeDependencies(dependencies);
    await scratchDatabase.dropDatabase();
    await rm(mediaDirectory, { recursive: true, force: true });
  });

  return {
    ...dependencies,
    url,
    httpServer,
    sentMail,
    visitorClient: supertest.agent(url),
    createClient: (accessToken) => supertest.agent(url).auth(accessToken, { type: 'bearer' }),
    runPendingJobs: () => runOnce(createRunnerOptions(dependencies)),
  };
}
