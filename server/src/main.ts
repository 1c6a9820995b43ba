import { once } from 'node:events';
import { createServer } from 'node:http';
import { runCommand } from './commands/run-command.ts';
import { parseConfig } from './config.ts';
import { createApp } from './create-app.ts';
import { closeDependencies, createDependencies } from './dependencies.ts';
import { startJobRunner } from './jobs/job-runner.ts';

const SOCKET_IDLE_TIMEOUT_MS = 120_000;

await runCommand(async () => {
  const config = parseConfig(process.env);
  const dependencies = createDependencies(config);
  const jobRunner = await startJobRunner(dependencies);

  // A slow 1 GB upload outlasts any total request timeout, so only idle sockets time out.
  const server = createServer({ requestTimeout: 0 }, createApp(dependencies));
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(server.listen(config.PORT, config.HOST), 'listening');
  dependencies.logger.info({ address: server.address() }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await Promise.all([once(server.close(), 'close'), jobRunner.stop()]);
  await closeDependencies(dependencies);
});
