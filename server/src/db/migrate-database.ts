import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { hasErrorCode } from '../system-errors.ts';
import type { Database } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const UNDEFINED_TABLE_ERROR_CODE = '42P01';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = drizzle(databaseUrl);
  try {
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await database.$client.end();
  }
  await migrateJobQueue({ connectionString: databaseUrl });
}

async function countAppliedMigrations(database: Database): Promise<number> {
  try {
    return (await database.$client.query('select from drizzle.__drizzle_migrations')).rows.length;
  } catch (error) {
    if (hasErrorCode(error, UNDEFINED_TABLE_ERROR_CODE)) return 0;
    throw error;
  }
}

export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const expectedCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  if ((await countAppliedMigrations(database)) < expectedCount) {
    throw new Error('the database of DATABASE_URL has pending migrations: run "npm run migrate"');
  }
}
