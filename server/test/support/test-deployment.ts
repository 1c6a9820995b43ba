import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, inject } from 'vitest';
import { parseConfig } from '../../src/config.ts';
import { closeDependencies, createDependencies } from '../../src/dependencies.ts';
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
    await scratchDatabase.dropDatabase();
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
