import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { PORTFOLIO_VISIBILITIES } from '../../features/portfolio/portfolio.rules.ts';
import { createTimestampColumn } from '../columns.ts';
import { workItems } from './projects.ts';
import { users } from './users.ts';

export const visibilityEnum = pgEnum('portfolio_visibility', PORTFOLIO_VISIBILITIES);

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
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.visibility, table.updatedAt, table.id)],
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
  },
  (table) => [
    unique().on(table.portfolioId, table.order),
    check('portfolio_items_order_range', sql`${table.order} between 0 and 39`),
  ],
);
