import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.ts';
import { questions } from './questions.ts';
import { submissionItems, submissions } from './submissions.ts';
import { roleEnum, users } from './users.ts';

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** `createdAt` follows a phone's clock, which could put a reply before its parent. */
    creationOrder: integer().generatedAlwaysAsIdentity(),
    submissionId: uuid().references(() => submissions.id, { onDelete: 'cascade' }),
    questionId: uuid().references(() => questions.id, { onDelete: 'cascade' }),
    /** Deleting a comment does not delete what other users replied. */
    parentId: uuid().references((): AnyPgColumn => comments.id, { onDelete: 'set null' }),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    authorRole: roleEnum().notNull(),
    body: text().notNull(),
    itemId: uuid().references(() => submissionItems.id, { onDelete: 'cascade' }),
    xFraction: doublePrecision(),
    yFraction: doublePrecision(),
    pageNumber: integer(),
    strokes: jsonb().$type<{ x: number; y: number }[][]>(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    editedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.submissionId),
    index().on(table.questionId),
    index().on(table.parentId),
    index().on(table.authorId),
    index().on(table.itemId),
    check('comments_one_thread', sql`num_nonnulls(${table.submissionId}, ${table.questionId}) = 1`),
  ],
);
