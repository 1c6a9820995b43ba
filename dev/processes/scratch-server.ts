import type { ChildProcess } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { createScratchDatabase } from '../../server/test/support/scratch-database';
import { startSmtpServer } from '../../server/test/support/smtp-server';
import { STAFF_LOGIN } from '../seed/logins';
import {
  createStaffUser,
  migrateDatabase,
  startApiServer,
  type ServerEnvironment,
  type StdoutMode,
} from './api-server';
import { stopProcess } from './child-process';

type MailListener = Parameters<typeof startSmtpServer>[0];
type ParsedMail = Parameters<MailListener>[0];

/** The real server on its own database and media directory, with one staff user and no courses. */
export interface ScratchServer {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  receivedMail: ParsedMail[];
  getProcessId(): number | undefined;
  killProcess(): Promise<void>;
  restartProcess(): Promise<void>;
  /** Stops the server and deletes its data. */
  close(): Promise<void>;
}

export async function startScratchServer(
  overrides: ServerEnvironment = {},
  stdout?: StdoutMode,
): Promise<ScratchServer> {
  const database = await createScratchDatabase();
  const receivedMail: ParsedMail[] = [];
  const smtpServer = await startSmtpServer((mail) => receivedMail.push(mail));
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'croquis-media-'));
  const releaseResources = (): Promise<unknown> =>
    Promise.all([
      smtpServer.close(),
      database.dropDatabase(),
      rm(mediaDirectory, { recursive: true }),
    ]);

  let port: number;
  let child: ChildProcess;
  const getUrl = (): string => `http://127.0.0.1:${port}`;

  async function startProcess(): Promise<void> {
    const environment = {
      DATABASE_URL: database.url,
      PUBLIC_URL: getUrl(),
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_URL: smtpServer.url,
    };
    child = await startApiServer(port, { ...environment, ...overrides }, stdout);
  }

  try {
    await migrateDatabase(database.url);
    await createStaffUser(database.url, STAFF_LOGIN);
    // Chosen last, because another process can take the port until the server binds it.
    port = await getPort({ host: '127.0.0.1' });
    await startProcess();
  } catch (error) {
    await releaseResources();
    throw error;
  }

  const killProcess = (): Promise<void> => stopProcess(child, 'SIGKILL');

  return {
    url: getUrl(),
    databaseUrl: database.url,
    mediaDirectory,
    receivedMail,
    getProcessId: () => child.pid,
    killProcess,
    async restartProcess() {
      await killProcess();
      await startProcess();
    },
    async close() {
      await killProcess();
      await releaseResources();
    },
  };
}

/** The settings that let the browser preview at `previewUrl` call the server and sign in. */
export function getPreviewEnvironment(previewUrl: string): ServerEnvironment {
  return { CORS_ORIGINS: previewUrl, AUTH_REDIRECT_URIS: `${previewUrl}/auth` };
}
