import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { DISCIPLINES, LEVELS } from '../../features/courses/courses.rules.ts';
import type { Chapter } from '../../features/materials/chapters.rules.ts';
import { MATERIAL_TYPES } from '../../features/materials/materials.rules.ts';
import { createTimestampColumn } from '../columns.ts';
import { files } from './files.ts';
import { users } from './users.ts';

export const disciplineEnum = pgEnum('discipline', DISCIPLINES);
export const levelEnum = pgEnum('level', LEVELS);
export const materialTypeEnum = pgEnum('material_type', MATERIAL_TYPES);

export const courses = pgTable(
  'courses',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    /** `title` after `normalizeSearchText`. */
    searchText: text().notNull(),
    discipline: disciplineEnum().notNull(),
    level: levelEnum().notNull(),
    description: text().notNull(),
    durationWeeks: integer().notNull(),
    coverKey: uuid().references(() => files.key),
    intakeDate: date().notNull(),
    /** An IANA name. */
    timeZone: text(),
    seatLimit: integer().notNull(),
    seatsTaken: integer().notNull().default(0),
    seatsLeft: integer()
      .notNull()
      .generatedAlwaysAs(sql`seat_limit - seats_taken`),
    published: boolean().notNull().default(false),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.searchText, table.id),
    index().on(table.coverKey),
    check('courses_title_length', sql`char_length(${table.title}) between 3 and 120`),
    check('courses_duration_range', sql`${table.durationWeeks} between 1 and 156`),
    check('courses_seat_limit_positive', sql`${table.seatLimit} >= 1`),
    check('courses_seats_taken_range', sql`${table.seatsTaken} between 0 and ${table.seatLimit}`),
  ],
);

export const modules = pgTable(
  'modules',
  {
    id: uuid().primaryKey().defaultRandom(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    title: text().notNull(),
    summary: text().notNull(),
  },
  (table) => [index().on(table.courseId, table.order)],
);

export const materials = pgTable(
  'materials',
  {
    id: uuid().primaryKey().defaultRandom(),
    moduleId: uuid()
      .notNull()
      .references(() => modules.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    type: materialTypeEnum().notNull(),
    title: text().notNull(),
    fileKey: uuid().references(() => files.key),
    url: text(),
    body: text(),
    bodyHash: text().generatedAlwaysAs(sql`md5(body)`),
    /** Markup such as `##`, `-` or a table's `|` is not a word. */
    wordCount: integer().generatedAlwaysAs(
      sql`cardinality(regexp_split_to_array(body, '[^[:space:][:punct:]][^[:space:]]*')) - 1`,
    ),
    chapters: jsonb().$type<Chapter[]>(),
    captionsKey: uuid().references(() => files.key),
    posterKey: uuid().references(() => files.key),
    /** When `fileKey` or `url` last changed. */
    sourceReplacedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.moduleId, table.order),
    index().on(table.fileKey),
    index().on(table.captionsKey),
    index().on(table.posterKey),
    check(
      'materials_one_source',
      sql`num_nonnulls(${table.fileKey}, ${table.url}, ${table.body}) = 1`,
    ),
    check(
      'materials_source_matches_type',
      sql`case ${table.type}
        when 'pdf' then ${table.fileKey} is not null
        when 'video' then ${table.body} is null
        when 'link' then ${table.url} is not null
        when 'text' then ${table.body} is not null
      end`,
    ),
  ],
);

/** The stored images that a text material's Markdown refers to as `/files/<fileKey>`. */
export const materialImages = pgTable(
  'material_images',
  {
    materialId: uuid()
      .notNull()
      .references(() => materials.id, { onDelete: 'cascade' }),
    fileKey: uuid()
      .notNull()
      .references(() => files.key),
  },
  (table) => [
    primaryKey({ columns: [table.materialId, table.fileKey] }),
    index().on(table.fileKey),
  ],
);

export const milestones = pgTable(
  'milestones',
  {
    id: uuid().primaryKey().defaultRandom(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    dueWeek: integer().notNull(),
    dueDay: integer().notNull().default(7),
    /** `HH:mm` in the course's `timeZone`. */
    dueTime: text(),
    /** Written by `updateDeadlines`. */
    deadline: createTimestampColumn(),
    moduleId: uuid().references(() => modules.id, { onDelete: 'set null' }),
    instructions: text(),
    requiresSubmission: boolean().notNull().default(false),
    creationOrder: integer().generatedByDefaultAsIdentity(),
  },
  (table) => [
    index().on(table.courseId),
    index().on(table.moduleId),
    check('milestones_due_week_range', sql`${table.dueWeek} between 1 and 156`),
    check('milestones_due_day_range', sql`${table.dueDay} between 1 and 7`),
  ],
);

/** The stored images that a milestone's `instructions` refer to as `/files/<fileKey>`. */
export const milestoneImages = pgTable(
  'milestone_images',
  {
    milestoneId: uuid()
      .notNull()
      .references(() => milestones.id, { onDelete: 'cascade' }),
    fileKey: uuid()
      .notNull()
      .references(() => files.key),
  },
  (table) => [
    primaryKey({ columns: [table.milestoneId, table.fileKey] }),
    index().on(table.fileKey),
  ],
);
