import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.ts';
import { milestones } from './courses.ts';
import { academicRecords, enrollments, gradeEnum } from './enrollments.ts';
import { files } from './files.ts';
import { users } from './users.ts';

export const submissions = pgTable(
  'submissions',
  {
    id: uuid().primaryKey().defaultRandom(),
    milestoneId: uuid()
      .notNull()
      .references(() => milestones.id),
    enrollmentId: uuid()
      .notNull()
      .references(() => enrollments.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    note: text(),
    submittedAt: createTimestampColumn().notNull(),
    receivedAt: createTimestampColumn().notNull(),
    grade: gradeEnum(),
    isRevisionRequested: boolean().notNull().default(false),
    /** Who set `grade`, or without one, who returned the submission. */
    reviewerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    returnedAt: createTimestampColumn(),
    /** The record that holds this version's grade. A correction of either reaches the other. */
    academicRecordId: uuid().references(() => academicRecords.id, { onDelete: 'set null' }),
  },
  (table) => [
    unique('submissions_version_unique').on(table.milestoneId, table.enrollmentId, table.version),
    index().on(table.enrollmentId),
    index().on(table.receivedAt, table.version, table.id),
    index().on(table.reviewerId),
    index().on(table.academicRecordId),
  ],
);

/** A copy of a work item. It refers to the file alone, so it reveals and follows no project. */
export const submissionItems = pgTable(
  'submission_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    submissionId: uuid()
      .notNull()
      .references(() => submissions.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    fileKey: uuid()
      .notNull()
      .references(() => files.key),
    caption: text(),
  },
  (table) => [index().on(table.submissionId, table.order), index().on(table.fileKey)],
);
