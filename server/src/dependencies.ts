import type { Logger } from 'pino';
import type { Config } from './config.ts';
import { createDatabase, type Database } from './db/database.ts';
import {
  createImageRenderer,
  type ImageRenderer,
} from './features/portfolio/export/image-renderer.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer, type Mailer } from './mail/mailer.ts';
import { createDiskFileStorage, type FileStorage } from './media/file-storage.ts';
import { createMediaProcessor, type MediaProcessor } from './media/media-processor.ts';
import { createPartialFiles, type PartialFiles } from './media/partial-files.ts';

interface Clock {
  now(): Date;
}

export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  database: Database;
  mailer: Mailer;
  fileStorage: FileStorage;
  partialFiles: PartialFiles;
  mediaProcessor: MediaProcessor;
  imageRenderer: ImageRenderer;
}

export function createDependencies(config: Config): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    clock: { now: () => new Date() },
    database: createDatabase(config.DATABASE_URL, { logger, poolSize: config.DATABASE_POOL_SIZE }),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    fileStorage: createDiskFileStorage(config.MEDIA_DIRECTORY),
    partialFiles: createPartialFiles(config.MEDIA_DIRECTORY),
    mediaProcessor: createMediaProcessor(),
    imageRenderer: createImageRenderer(),
  };
}

export async function closeDependencies({
  database,
  mediaProcessor,
  imageRenderer,
}: Dependencies): Promise<void> {
  await Promise.all([database.$client.end(), mediaProcessor.close(), imageRenderer.close()]);
}
