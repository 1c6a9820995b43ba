import { Socket } from 'node:net';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { runTransaction } from './run-transaction.ts';
import * as auth from './schema/auth.ts';
import * as comments from './schema/comments.ts';
import * as courseTutors from './schema/course-tutors.ts';
import * as courses from './schema/courses.ts';
import * as enrollments from './schema/enrollments.ts';
import * as files from './schema/files.ts';
import * as notifications from './schema/notifications.ts';
import * as portfolios from './schema/portfolios.ts';
import * as projects from './schema/projects.ts';
import * as relations from './schema/relations.ts';
import * as study from './schema/study.ts';
import * as submissions from './schema/submissions.ts';
import * as users from './schema/users.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_TIMEOUT_MS = 10_000;
/** In a network partition, neither a query nor the holder of a lock receives an error. */
const UNRESPONSIVE_PEER_TIMEOUT_MS = 30_000;
/**
 * The default `random_page_cost` assumes a hard disk, so the planner prefers sorts to index scans.
 * Compiling a statement with many subqueries takes far longer than running it.
 */
const PLANNER_SETTINGS = 'set random_page_cost = 1.1; set jit = off';

const schema = {
  ...auth,
  ...comments,
  ...courses,
  ...courseTutors,
  ...enrollments,
  ...files,
  ...notifications,
  ...portfolios,
  ...projects,
  ...relations,
  ...study,
  ...submissions,
  ...users,
};

export type Database = NodePgDatabase<typeof schema> & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

const DRIZZLE_OPTIONS = { schema, casing: 'snake_case' } as const;
const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase<typeof schema>>();

function getClientDatabase(client: pg.PoolClient): NodePgDatabase<typeof schema> {
  const database = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  databasesByClient.set(client, database);
  return database;
}

interface PoolOptions {
  logger: Logger;
  poolSize: number;
}

interface DatabaseOptions extends PoolOptions {
  socketTimeoutMs?: number;
}

function createPool(
  databaseUrl: string,
  { logger, poolSize }: PoolOptions,
  timeoutConfig: pg.PoolConfig,
): pg.Pool {
  const pool = new pg.Pool({
    ...timeoutConfig,
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: UNRESPONSIVE_PEER_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits it, but @types/pg declares void
    onConnect: (client) => client.query(PLANNER_SETTINGS),
  });
  // An 'error' event without a listener ends the process. The pool emits it for an idle client,
  // and a client that is checked out emits it itself.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** The job runner's LISTEN connection is idle for hours, so the timeout applies to each query. */
export function createJobPool(databaseUrl: string, options: PoolOptions): pg.Pool {
  return createPool(databaseUrl, options, { query_timeout: UNRESPONSIVE_PEER_TIMEOUT_MS });
}

/**
 * Replaces `query_timeout`, whose callback keeps each result in memory until a full garbage
 * collection. The pool closes an unused connection before this timeout.
 */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    const error = new Error(`PostgreSQL sent no data within socketTimeoutMs ${timeoutMs}`);
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
}

/** A transaction's callback can run more than once, so it changes nothing outside the database. */
export function createDatabase(databaseUrl: string, options: DatabaseOptions): Database {
  const { socketTimeoutMs = UNRESPONSIVE_PEER_TIMEOUT_MS } = options;
  const pool = createPool(databaseUrl, options, { stream: () => createSocket(socketTimeoutMs) });
  const database = drizzle(pool, DRIZZLE_OPTIONS);
  database.transaction = (operation, config) =>
    runTransaction(pool, options.logger, (client) =>
      getClientDatabase(client).transaction(operation, config),
    );
  return database;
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
