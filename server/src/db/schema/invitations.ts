import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.ts';
import { courses } from './courses.ts';
import { users } from './users.ts';

export const invitationStatusEnum = pgEnum('invitation_status', ['open', 'accepted', 'revoked']);

export const invitations = pgTable(
  'invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null in an invitation to become staff. */
    courseId: uuid().references(() => courses.id, { onDelete: 'cascade' }),
    /** The address after `foldEmail`. */
    email: text().notNull(),
    fullName: text(),
    /** An expired invitation stays `open`, so that staff can resend it. */
    status: invitationStatusEnum().notNull().default('open'),
    /** Null until the mail job has run. Each mail replaces it. */
    tokenHash: text().unique('invitations_token_hash_unique'),
    invitedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    invitedAt: createTimestampColumn().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex('invitations_open_unique')
      .on(table.courseId, table.email)
      .where(sql`${table.status} = 'open'`),
    index().on(table.courseId),
    index().on(table.email),
    index().on(table.invitedBy),
  ],
);
