import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { NOTIFICATION_TYPES } from '../../features/notifications/notifications.rules.ts';
import { createTimestampColumn } from '../columns.ts';
import { courses } from './courses.ts';
import { users } from './users.ts';

/** Values of materials or milestones. */
export type ValuesById<Values = object> = Record<string, Values>;

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    /** Not a foreign key: `type` determines the table, and the row outlives its subject. */
    subjectId: uuid().notNull(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The values before the first of the merged changes. */
    oldValues: jsonb().$type<ValuesById>().notNull().default({}),
    /** The values after the last of the merged changes. */
    newValues: jsonb().$type<ValuesById>().notNull().default({}),
    /** The keys of `newValues` whose change the user knows, from the material or from a mail. */
    openedIds: uuid().array().notNull().default([]),
    createdAt: createTimestampColumn().notNull(),
    readAt: createTimestampColumn(),
    mailedAt: createTimestampColumn(),
  },
  (table) => [
    uniqueIndex('notifications_unread_unique')
      .on(table.userId, table.type, table.subjectId)
      .where(sql`${table.readAt} is null`),
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.subjectId),
    index().on(table.courseId),
    index().on(table.actorId),
  ],
);
