import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import * as auth from './schema/auth.ts';
import * as courses from './schema/courses.ts';
import * as enrollments from './schema/enrollments.ts';
import * as files from './schema/files.ts';
import * as portfolios from './schema/portfolios.ts';
import * as projects from './schema/projects.ts';
import * as relations from './schema/relations.ts';
import * as study from './schema/study.ts';
import * as users from './schema/users.ts';

const CONNECTION_TIMEOUT_MS = 10_000;

const schema = {
  ...auth,
  ...courses,
  ...enrollments,
  ...files,
  ...portfolios,
  ...projects,
  ...relations,
  ...study,
  ...users,
};

export type Database = NodePgDatabase<typeof schema> & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

export function createDatabase(
  databaseUrl: string,
  { logger, poolSize }: { logger: Logger; poolSize: number },
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool emits it for an idle client,
  // and a client that is checked out emits it itself.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { schema, casing: 'snake_case' });
}

/** Returns a getter that builds a prepared statement once for each database. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
