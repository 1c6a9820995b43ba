import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { PdfHighlight } from '../../features/notes/notes.rules.ts';
import { createTimestampColumn } from '../columns.ts';
import { courses, materials, milestones } from './courses.ts';
import { users } from './users.ts';

export const materialPositions = pgTable(
  'material_positions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    materialId: uuid()
      .notNull()
      .references(() => materials.id, { onDelete: 'cascade' }),
    /** A PDF's page number, a video's second, or the scrolled fraction of a text. */
    position: doublePrecision().notNull(),
    /** Stays true when the student goes back to an earlier position. */
    isFinished: boolean().notNull().default(false),
    viewedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.materialId] }),
    index().on(table.userId, table.viewedAt),
    index().on(table.materialId),
  ],
);

export const notes = pgTable(
  'notes',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    materialId: uuid().references(() => materials.id, { onDelete: 'set null' }),
    /** A copy of `materials.title`, because a note remains after its material is deleted. */
    materialTitle: text().notNull(),
    pageNumber: integer(),
    timeSeconds: integer(),
    textFraction: doublePrecision(),
    quotation: text(),
    highlight: jsonb().$type<PdfHighlight>(),
    body: text().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.ownerId, table.courseId), index().on(table.materialId)],
);

export const checkboxStates = pgTable(
  'checkbox_states',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    materialId: uuid().references(() => materials.id, { onDelete: 'cascade' }),
    milestoneId: uuid().references(() => milestones.id, { onDelete: 'cascade' }),
    /** The app derives it from the item's text, so that it does not depend on the item's index. */
    itemKey: text().notNull(),
    isChecked: boolean().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.materialId, table.userId, table.itemKey),
    uniqueIndex().on(table.milestoneId, table.userId, table.itemKey),
    index().on(table.userId, table.id),
    check(
      'checkbox_states_one_document',
      sql`num_nonnulls(${table.materialId}, ${table.milestoneId}) = 1`,
    ),
  ],
);
