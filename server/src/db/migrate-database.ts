import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = drizzle(databaseUrl);
  try {
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await database.$client.end();
  }
  await migrateJobQueue({ connectionString: databaseUrl });
}
