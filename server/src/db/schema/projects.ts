import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PROJECT_STATUSES } from '../../features/projects/projects.rules.ts';
import { createTimestampColumn } from '../columns.ts';
import { courses, disciplineEnum } from './courses.ts';
import { files } from './files.ts';
import { users } from './users.ts';

export const projectStatusEnum = pgEnum('project_status', PROJECT_STATUSES);

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    description: text(),
    discipline: disciplineEnum().notNull(),
    courseId: uuid().references(() => courses.id, { onDelete: 'set null' }),
    status: projectStatusEnum().notNull().default('idea'),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.ownerId, table.updatedAt),
    index().on(table.courseId),
    check('projects_title_length', sql`char_length(${table.title}) between 1 and 80`),
  ],
);

export const workItems = pgTable(
  'work_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    fileKey: uuid()
      .notNull()
      .references(() => files.key),
    caption: text(),
    order: integer().notNull(),
  },
  (table) => [
    index().on(table.projectId, table.order),
    index().on(table.ownerId),
    index().on(table.fileKey),
  ],
);
