import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { createScratchDatabase, executeStatement } from '../../test/support/scratch-database.ts';
import { migrateDatabase } from './migrate-database.ts';

const MIGRATION_COUNT_BY_VERSION = { '1.0.0': 1, '1.1.0': 2 };

/** Returns the URL of a new database that has the schema of `version`. */
async function createReleasedDatabase(version) {
  const { url, dropDatabase } = await createScratchDatabase();
  onTestFinished(dropDatabase);
  const directory = await mkdtemp(path.join(tmpdir(), 'croquis-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(new URL('../../migrations', import.meta.url), directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ entries: entries.slice(0, MIGRATION_COUNT_BY_VERSION[version]) }),
  );

  const database = drizzle(url);
  await migrate(database, { migrationsFolder: directory });
  await database.$client.end();
  return url;
}

async function readRowsByTable(url) {
  const { rows } = await executeStatement(
    url,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const rowsByTable = {};
  for (const { tablename } of rows) {
    const result = await executeStatement(url, `select * from ${tablename} order by 1, 2`);
    rowsByTable[tablename] = result.rows;
  }
  return rowsByTable;
}

const INSERT_COURSE = `insert into courses
  (title, search_text, discipline, level, description, duration_weeks, intake_date, seat_limit)
  values ('Draping', 'draping', 'fashion', 'diploma', '', 12, '2027-03-01', 16)`;

it('keeps the rows of a version 1.0.0 database', async () => {
  const url = await createReleasedDatabase('1.0.0');
  await executeStatement(
    url,
    `insert into users (email, password_hash, full_name, role, search_text)
       values ('asha@example.com', 'hash', 'Asha Verma', 'student', 'asha verma');
     ${INSERT_COURSE};
     insert into enrollments (course_id, student_id, status, decided_at, progress_pct)
       select courses.id, users.id, 'withdrawn', '2027-01-04T09:00Z', 50 from courses, users`,
  );

  await migrateDatabase(url);

  const { rows } = await executeStatement(
    url,
    `select full_name, title, status, decided_at, progress_pct, withdrawn_by_staff_at, was_approved
     from enrollments join users on users.id = student_id join courses on courses.id = course_id`,
  );
  expect(rows).toEqual([
    {
      full_name: 'Asha Verma',
      title: 'Draping',
      status: 'withdrawn',
      decided_at: new Date('2027-01-04T09:00Z'),
      progress_pct: 50,
      withdrawn_by_staff_at: null,
      was_approved: true,
    },
  ]);
});

it('keeps every value of a version 1.1.0 database', async () => {
  const url = await createReleasedDatabase('1.1.0');
  const fixtureUrl = new URL('../../test/fixtures/rows-1.1.0.sql', import.meta.url);
  await executeStatement(url, await readFile(fixtureUrl, 'utf8'));
  const expectedRows = await readRowsByTable(url);

  await migrateDatabase(url);

  expect(expectedRows.portfolio_items).toHaveLength(2);
  expect(await readRowsByTable(url)).toMatchObject(expectedRows);
});

it('grants canManageStaff to existing staff only', async () => {
  const url = await createReleasedDatabase('1.0.0');
  await executeStatement(
    url,
    `insert into users (email, password_hash, full_name, role, search_text)
       values ('ines@example.com', 'hash', 'Ines Duarte', 'staff', ''),
         ('asha@example.com', 'hash', 'Asha Verma', 'student', '')`,
  );

  await migrateDatabase(url);

  const { rows } = await executeStatement(url, 'select email from users where can_manage_staff');
  expect(rows).toEqual([{ email: 'ines@example.com' }]);
});

it('makes the creator of each existing course its tutor', async () => {
  const url = await createReleasedDatabase('1.0.0');
  await executeStatement(
    url,
    `insert into users (email, password_hash, full_name, role, search_text)
       values ('ines@example.com', 'hash', 'Ines Duarte', 'staff', 'ines duarte');
     insert into courses (title, search_text, discipline, level, description, duration_weeks,
         intake_date, seat_limit, created_by)
       values ('Draping', '', 'fashion', 'diploma', '', 12, '2027-03-01', 16, (select id from users)),
         ('Without a creator', '', 'fashion', 'diploma', '', 12, '2027-03-01', 16, null)`,
  );

  await migrateDatabase(url);

  const { rows } = await executeStatement(
    url,
    `select full_name, title
     from course_tutors join users on users.id = user_id join courses on courses.id = course_id`,
  );
  expect(rows).toEqual([{ full_name: 'Ines Duarte', title: 'Draping' }]);
});

it('keeps the milestones of version 1.0.0 on the last day of their week, in order', async () => {
  const url = await createReleasedDatabase('1.0.0');
  await executeStatement(
    url,
    `${INSERT_COURSE};
     insert into milestones (course_id, title, due_week)
       select id, unnest(array['Toile', 'Fitting']), 2 from courses`,
  );

  await migrateDatabase(url);

  const { rows } = await executeStatement(
    url,
    'select title, due_day, requires_submission from milestones order by creation_order',
  );
  expect(rows).toEqual([
    { title: 'Toile', due_day: 7, requires_submission: false },
    { title: 'Fitting', due_day: 7, requires_submission: false },
  ]);
});
