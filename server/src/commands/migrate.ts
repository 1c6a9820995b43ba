import { parseDatabaseUrl } from '../config.ts';
import { migrateDatabase } from '../db/migrate-database.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log('The database schema is up to date.');
});
