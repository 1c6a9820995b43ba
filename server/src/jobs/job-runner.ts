import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type pg from 'pg';
import { createJobPool } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from './job.ts';
import { bulkJobs, jobs } from './jobs.ts';

/** A connection for each worker, and a LISTEN connection for each runner. */
const POOL_SIZE = 5;
const RESTART_DELAY_MS = 1000;

interface WorkerGroup {
  jobs: Job<unknown>[];
  concurrency: number;
}

const WORKER_GROUPS: WorkerGroup[] = [
  { jobs, concurrency: 2 },
  { jobs: bulkJobs, concurrency: 1 },
];

async function runJob(
  dependencies: Dependencies,
  job: Job<unknown>,
  payload: unknown,
): Promise<void> {
  try {
    await job.runJob(dependencies, payload);
  } catch (error) {
    dependencies.logger.error({ error, job: job.name }, 'job failed');
    // The queue stores the thrown message, and an SMTP error quotes the recipient's address.
    throw new Error(`job ${job.name} failed`);
  }
}

export function createRunnerOptions(
  dependencies: Dependencies,
  pgPool = dependencies.database.$client,
  group: WorkerGroup = { jobs: [...jobs, ...bulkJobs], concurrency: 2 },
): RunnerOptions {
  return {
    pgPool,
    concurrency: group.concurrency,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error') dependencies.logger.warn(message);
    }),
    taskList: Object.fromEntries(
      group.jobs.map((job) => [job.name, (payload: unknown) => runJob(dependencies, job, payload)]),
    ),
  };
}

function startJobRunner(
  dependencies: Dependencies,
  pool: pg.Pool,
  group: WorkerGroup,
): Promise<Runner> {
  const cronItems = group.jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createRunnerOptions(dependencies, pool, group),
    parsedCronItems: parseCronItems(cronItems),
  });
}

/**
 * Replaces the runner after a database error. A runner stops when it cannot record a job's result,
 * and one whose first query fails caches that failure and never takes a job.
 */
async function superviseRunner(
  dependencies: Dependencies,
  pool: pg.Pool,
  group: WorkerGroup,
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startJobRunner(dependencies, pool, group);
      await Promise.race([runner.promise, once(runner.events, 'worker:getJob:error'), aborted]);
      await runner.stop();
    } catch (error) {
      dependencies.logger.warn({ error }, 'job runner failed');
    }
    if (!signal.aborted) await setTimeout(RESTART_DELAY_MS);
  }
}

export async function runJobsUntilAborted(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  const { config, logger } = dependencies;
  // A runner removes its own pool's 'error' listener on stopping, so a late error ends the process.
  const pool = createJobPool(config.DATABASE_URL, { logger, poolSize: POOL_SIZE });
  await Promise.all(
    WORKER_GROUPS.map((group) => superviseRunner(dependencies, pool, group, signal)),
  );
  await pool.end();
}
