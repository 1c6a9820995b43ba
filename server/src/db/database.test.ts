import { expect, it, onTestFinished } from 'vitest';
import { acquireLock, waitForBlockedQueries } from '../../test/support/database-locks.ts';
import { startTcpProxy } from '../../test/support/tcp-proxy.ts';
import { startTestServer } from '../../test/support/test-server.ts';
import { isConnectionError } from './database-errors.ts';
import { createDatabase } from './database.ts';
import { assertDatabaseMigrated } from './migrate-database.ts';

const server = await startTestServer();

function acquireAdvisoryLocks(lockIds) {
  return server.database.transaction(async (transaction) => {
    for (const id of lockIds) await transaction.execute(`select pg_advisory_xact_lock(${id})`);
    return 'committed';
  });
}

it('repeats a transaction that a deadlock rolled back', async () => {
  const releaseLock = await acquireLock(server, 'select pg_advisory_xact_lock(2)');
  const results = Promise.all([acquireAdvisoryLocks([1, 2, 3]), acquireAdvisoryLocks([3, 2, 1])]);
  await waitForBlockedQueries(server, 2);

  await releaseLock();

  expect(await results).toEqual(['committed', 'committed']);
});

async function connectThroughProxy() {
  const proxy = await startTcpProxy(server.config.DATABASE_URL, 5432);
  const options = { logger: server.logger, poolSize: 1, socketTimeoutMs: 2000 };
  const database = createDatabase(proxy.url, options);
  onTestFinished(() => database.$client.end().finally(proxy.close));
  return { proxy, database };
}

it('fails a query on a connection that stops responding', async () => {
  const { proxy, database } = await connectThroughProxy();
  await database.execute('select 1');

  proxy.stallConnections();

  await expect(database.execute('select 1')).rejects.toSatisfy(isConnectionError);
});

it('replaces a connection that stops responding inside a transaction', async () => {
  const { proxy, database } = await connectThroughProxy();

  const result = database.transaction(async (transaction) => {
    proxy.stallConnections();
    await transaction.execute('select 1');
  });

  await expect(result).rejects.toSatisfy(isConnectionError);
  await expect.poll(async () => (await database.execute('select 1')).rowCount).toBe(1);
});

it('names the migrate command when the database has no schema', async () => {
  await server.database.execute('drop schema drizzle cascade');

  await expect(assertDatabaseMigrated(server.database)).rejects.toThrow('run "npm run migrate"');
});
