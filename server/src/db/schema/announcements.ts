import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.ts';
import { courses } from './courses.ts';
import { users } from './users.ts';

export const announcements = pgTable(
  'announcements',
  {
    id: uuid().primaryKey().defaultRandom(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    body: text().notNull(),
    /** Addresses every approved student, including those who join later. */
    isCourseWide: boolean().notNull(),
    /** Incremented by each correction. */
    version: integer().notNull().default(1),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.courseId, table.createdAt), index().on(table.authorId)],
);

/** The chosen students. A course-wide announcement has rows only for those who have opened it. */
export const announcementRecipients = pgTable(
  'announcement_recipients',
  {
    announcementId: uuid()
      .notNull()
      .references(() => announcements.id, { onDelete: 'cascade' }),
    studentId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    seenVersion: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.announcementId, table.studentId] }),
    index().on(table.studentId),
  ],
);
