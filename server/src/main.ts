import { once } from 'node:events';
import { runCommand } from './commands/run-command.ts';
import { parseConfig } from './config.ts';
import { createApp } from './create-app.ts';
import { assertDatabaseMigrated } from './db/migrate-database.ts';
import { closeDependencies, createDependencies } from './dependencies.ts';
import { startHttpServer, stopHttpServer } from './http/http-server.ts';
import { runJobsUntilAborted } from './jobs/job-runner.ts';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const dependencies = createDependencies(config);
  await assertDatabaseMigrated(dependencies.database);

  // A job runner that stops while its LISTEN fails releases a client twice, in a detached promise.
  process.on('unhandledRejection', (error) => {
    dependencies.logger.error({ error }, 'unhandled rejection');
  });

  const shutdown = new AbortController();
  const jobsStopped = runJobsUntilAborted(dependencies, shutdown.signal);
  const server = await startHttpServer(config, createApp(dependencies));
  const signalReceived = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  dependencies.logger.info({ address: server.address() }, 'listening');

  await signalReceived;
  dependencies.logger.info('shutting down');
  shutdown.abort();
  await Promise.all([stopHttpServer(config, server), jobsStopped]);
  await closeDependencies(dependencies);
});
