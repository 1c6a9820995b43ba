import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.ts';
import { enrollments, gradeEnum } from './enrollments.ts';
import { users } from './users.ts';

/** The values that an academic record had before a correction or its deletion. */
export const gradeRevisions = pgTable(
  'grade_revisions',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    enrollmentId: uuid()
      .notNull()
      .references(() => enrollments.id, { onDelete: 'cascade' }),
    /** Not a foreign key, because the history of a deleted record remains. */
    gradeId: uuid().notNull(),
    label: text().notNull(),
    grade: gradeEnum().notNull(),
    remarks: text(),
    recordedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    recordedAt: createTimestampColumn().notNull(),
    replacedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    replacedAt: createTimestampColumn().notNull(),
    isDeletion: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.enrollmentId),
    index().on(table.gradeId),
    index().on(table.recordedBy),
    index().on(table.replacedBy),
  ],
);
