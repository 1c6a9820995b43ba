import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { cleanUpFilesJob } from '../../src/features/files/clean-up-files.job.ts';
import { enqueueJob } from '../../src/jobs/job.ts';

/** Ignores scheduled jobs, whose presence depends on the time of day, and delayed mails. */
export function waitForEmptyJobQueue({ database }) {
  const statement = `select from graphile_worker._private_jobs
    where payload -> '_cron' is null and (attempts > 0 or run_at <= now())`;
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

/** The paths under MEDIA_DIRECTORY that belong to no row of `files` or `uploads`. */
export async function listOrphanPaths({ config, database }) {
  const entryPaths = (await database.query.files.findMany()).flatMap(({ storageId }) =>
    ['', 'original', 'thumbnail', 'text'].map((name) => join('files', storageId, name)),
  );
  const partialPaths = (await database.query.uploads.findMany()).flatMap(({ id }) =>
    [id, `${id}.json`].map((name) => join('partial', name)),
  );
  const paths = await readdir(config.MEDIA_DIRECTORY, { recursive: true });
  return paths.filter(
    (path) => !['files', 'partial', 'pending', ...entryPaths, ...partialPaths].includes(path),
  );
}
