import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.ts';
import { courses, materials } from './courses.ts';
import { users } from './users.ts';

export const questions = pgTable(
  'questions',
  {
    id: uuid().primaryKey().defaultRandom(),
    studentId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    materialId: uuid().references(() => materials.id, { onDelete: 'set null' }),
    /** A copy of `materials.title`, because a question outlives its material. */
    materialTitle: text().notNull(),
    pageNumber: integer(),
    timeSeconds: integer(),
    textFraction: doublePrecision(),
    quotation: text(),
    body: text().notNull(),
    isShared: boolean().notNull().default(false),
    /** The staff replies that classmates can read. A later reply is private. */
    sharedCommentIds: uuid().array().notNull().default([]),
    /** The id of the question, or of a student's comment, that needs no reply. */
    resolvedMessageId: uuid(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.courseId, table.createdAt),
    index().on(table.studentId),
    index().on(table.materialId),
  ],
);
