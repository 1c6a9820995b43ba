import { randomBytes } from 'node:crypto';
import pg from 'pg';

const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

interface NamedDatabase {
  name: string;
  url: string;
  checkExists(): Promise<boolean>;
  createDatabase(templateName?: string): Promise<unknown>;
  dropDatabase(): Promise<unknown>;
}

export async function executeStatement(
  databaseUrl: string,
  statement: string,
): Promise<pg.QueryResult> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((error: Error) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message}): set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/postgres, for a user who may create databases.`,
    );
  });
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A database on the server of `DATABASE_URL`. The database in that URL is never changed. */
export function getNamedDatabase(name: string): NamedDatabase {
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  const executeAsAdmin = executeStatement.bind(null, ADMIN_DATABASE_URL);
  return {
    name,
    url: url.href,
    checkExists: async () =>
      (await executeAsAdmin(`select from pg_database where datname = '${name}'`)).rowCount === 1,
    createDatabase: (templateName = 'template0') =>
      executeAsAdmin(`create database ${name} template ${templateName} encoding 'UTF8'`),
    async dropDatabase() {
      // `with (force)` needs a superuser while an autovacuum worker is connected.
      await executeAsAdmin(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = '${name}' and usename = current_user`);
      return executeAsAdmin(`drop database if exists ${name}`);
    },
  };
}

export async function createScratchDatabase(templateName?: string): Promise<NamedDatabase> {
  const database = getNamedDatabase(`croquis_test_${randomBytes(6).toString('hex')}`);
  await database.createDatabase(templateName);
  return database;
}
