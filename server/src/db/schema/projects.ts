import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { courses, disciplineEnum } from './courses.ts';
import { files } from './files.ts';
import { users } from './users.ts';

export const projectStatusEnum = pgEnum('project_status', [
  'idea',
  'in_progress',
  'review',
  'done',
]);
export const visibilityEnum = pgEnum('portfolio_visibility', ['private', 'institute']);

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
    updatedAt: instant().notNull().defaultNow(),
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

export const portfolios = pgTable('portfolios', {
  id: uuid().primaryKey().defaultRandom(),
  ownerId: uuid()
    .notNull()
    .unique()
    .references(() => users.id, { onDelete: 'cascade' }),
  title: text().notNull(),
  bio: text(),
  visibility: visibilityEnum().notNull().default('private'),
  updatedAt: instant().notNull().defaultNow(),
});

/** A portfolio's `itemIds`, as rows so that deleting a work item cascades to the portfolio. */
export const portfolioItems = pgTable(
  'portfolio_items',
  {
    itemId: uuid()
      .primaryKey()
      .references(() => workItems.id, { onDelete: 'cascade' }),
    portfolioId: uuid()
      .notNull()
      .references(() => portfolios.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
  },
  (table) => [
    unique().on(table.portfolioId, table.order),
    check('portfolio_items_order_range', sql`${table.order} between 0 and 39`),
  ],
);
