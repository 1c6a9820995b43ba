import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  PORTFOLIO_ORIENTATIONS,
  PORTFOLIO_THEMES,
  PORTFOLIO_VISIBILITIES,
} from '../../features/portfolio/portfolio.rules.ts';
import { createTimestampColumn } from '../columns.ts';
import { workItems } from './projects.ts';
import { users } from './users.ts';

export const visibilityEnum = pgEnum('portfolio_visibility', PORTFOLIO_VISIBILITIES);
export const themeEnum = pgEnum('portfolio_theme', PORTFOLIO_THEMES);
export const orientationEnum = pgEnum('portfolio_orientation', PORTFOLIO_ORIENTATIONS);

export const portfolios = pgTable(
  'portfolios',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .unique()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    bio: text(),
    visibility: visibilityEnum().notNull().default('private'),
    theme: themeEnum().notNull().default('editorial'),
    orientation: orientationEnum().notNull().default('landscape'),
    /** Ignored while the item is not in the portfolio. */
    coverItemId: uuid(),
    contactEmail: text(),
    contactPhone: text(),
    contactUrl: text(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.visibility, table.updatedAt, table.id)],
);

export const portfolioSections = pgTable(
  'portfolio_sections',
  {
    id: uuid().primaryKey().defaultRandom(),
    portfolioId: uuid()
      .notNull()
      .references(() => portfolios.id, { onDelete: 'cascade' }),
    order: integer().notNull(),
    title: text().notNull(),
    description: text(),
  },
  (table) => [index().on(table.portfolioId, table.order)],
);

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
    sectionId: uuid().references(() => portfolioSections.id, { onDelete: 'set null' }),
    hasOwnPage: boolean().notNull().default(false),
    pageNumbers: integer().array().notNull().default([1]),
  },
  (table) => [
    index().on(table.sectionId),
    unique().on(table.portfolioId, table.order),
    check('portfolio_items_order_range', sql`${table.order} between 0 and 39`),
  ],
);
