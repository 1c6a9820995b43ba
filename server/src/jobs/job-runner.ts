import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { authJobs } from '../features/auth/auth.jobs.ts';
import { enrollmentJobs } from '../features/enrollments/enrollments.jobs.ts';
import { fileJobs } from '../features/files/files.jobs.ts';
import { recoveryJobs } from '../features/recovery/recovery.jobs.ts';
import type { Job } from './job.ts';

const jobs: Job<unknown>[] = [...authJobs, ...enrollmentJobs, ...fileJobs, ...recoveryJobs];

async function runJob(
  dependencies: Dependencies,
  job: Job<unknown>,
  payload: unknown,
): Promise<void> {
  try {
    await job.run(dependencies, payload);
  } catch (error) {
    dependencies.logger.error({ error, job: job.name }, 'job failed');
    // The queue stores the thrown message, and an SMTP error quotes the recipient's address.
    throw new Error(`job ${job.name} failed`);
  }
}

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    connectionString: dependencies.config.DATABASE_URL,
    concurrency: 2,
    maxPoolSize: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') dependencies.logger.warn(message);
    }),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => runJob(dependencies, job, payload)]),
    ),
  };
}

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({ ...createRunnerOptions(dependencies), parsedCronItems: parseCronItems(cronItems) });
}
