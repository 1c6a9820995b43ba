import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { executeStatement } from '../../server/test/support/scratch-database';

/** Spreads the timestamps that the server assigned over the past weeks of each course. */
export async function backdateRecords(databaseUrl: string): Promise<void> {
  const statements = await readFile(path.join(__dirname, 'backdate-records.sql'), 'utf8');
  await executeStatement(databaseUrl, statements);
}
