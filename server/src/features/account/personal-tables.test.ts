import { readFile } from 'node:fs/promises';
import { eq, isNotNull } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createStudentWithRecords } from '../../../test/support/account-factories.ts';
import { downloadExport } from '../../../test/support/download-export.ts';
import {
  findUndeclaredForeignKeys,
  formatColumnName,
  listForeignKeys,
} from '../../../test/support/foreign-keys.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { files } from '../../db/schema/files.ts';
import { users } from '../../db/schema/users.ts';
import { ANONYMIZED_COLUMNS, CASCADING_TABLES, ENROLLMENT_TABLES } from './personal-tables.ts';

const server = await startTestServer();

const declarations = [...CASCADING_TABLES, ...ENROLLMENT_TABLES];
const ownerColumns = declarations.map(({ ownerColumn }) => ownerColumn);
const personalTables = ownerColumns.map(({ table }) => table);

function findColumnsWithoutAction(columns, expectedAction) {
  const matchingColumns = listForeignKeys([users, enrollments, ...personalTables])
    .filter(({ onDelete }) => onDelete === expectedAction)
    .map(({ column }) => column);
  return columns.filter((column) => !matchingColumns.includes(column)).map(formatColumnName);
}

describe('personal-tables.ts', () => {
  it('declares every foreign key to users', () => {
    expect(findUndeclaredForeignKeys(users, [...ownerColumns, ...ANONYMIZED_COLUMNS])).toEqual([]);
  });

  it('declares every foreign key to enrollments in ENROLLMENT_TABLES', () => {
    const declaredColumns = ENROLLMENT_TABLES.map(({ ownerColumn }) => ownerColumn);

    expect(findUndeclaredForeignKeys(enrollments, declaredColumns)).toEqual([]);
  });

  it('declares every table that refers to a personal table', () => {
    const undeclaredColumns = listForeignKeys(personalTables)
      .filter(({ column }) => !personalTables.includes(column.table))
      .map(({ column }) => formatColumnName(column));

    expect(undeclaredColumns).toEqual([]);
  });
});

describe('account deletion', () => {
  it('cascades through every ownerColumn', () => {
    expect(findColumnsWithoutAction(ownerColumns, 'cascade')).toEqual([]);
  });

  it('sets every column in ANONYMIZED_COLUMNS to null', () => {
    expect(findColumnsWithoutAction(ANONYMIZED_COLUMNS, 'set null')).toEqual([]);
  });

  it('leaves no row in ENROLLMENT_TABLES', async () => {
    const { student } = await createStudentWithRecords(server);

    await student.client.delete('/me').send({ confirmation: 'DELETE' }).expect(204);

    for (const { ownerColumn } of ENROLLMENT_TABLES) {
      const rowCount = await server.database.$count(ownerColumn.table, isNotNull(ownerColumn));
      expect(rowCount, formatColumnName(ownerColumn)).toBe(0);
    }
  });
});

describe('the export of createStudentWithRecords', () => {
  it('has a record at every exportPath', async () => {
    const { student } = await createStudentWithRecords(server);

    const records = JSON.parse((await downloadExport(student))['data.json']);

    for (const exportPath of declarations.flatMap(({ exportPath }) => exportPath ?? [])) {
      expect(records).toHaveProperty(exportPath);
    }
  });

  const personalFileColumns = listForeignKeys([files])
    .filter(({ column }) => [users, ...personalTables].includes(column.table))
    .map(({ column }) => [formatColumnName(column), column]);

  it.each(personalFileColumns)('has the file of %s', async (_columnName, column) => {
    const { student } = await createStudentWithRecords(server);
    const [{ storageId }] = await server.database
      .select({ storageId: files.storageId })
      .from(files)
      .innerJoin(column.table, eq(column, files.key));
    const expectedContent = await readFile(server.fileStorage.getPaths(storageId).original, 'utf8');

    expect(Object.values(await downloadExport(student))).toContain(expectedContent);
  });
});
