import { executeStatement } from './scratch-database.ts';

/** Every row of every table, the job queue's included, as text. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
  const { rows } = await executeStatement(
    databaseUrl,
    `select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '') as content
     from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  return rows.map((row) => row.content).join('\n');
}
