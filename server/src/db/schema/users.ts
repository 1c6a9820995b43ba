import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { PROGRAMME_INTERESTS } from '../../features/users/users.rules.ts';
import { createTimestampColumn } from '../columns.ts';
import { files } from './files.ts';

export const roleEnum = pgEnum('role', ['student', 'staff']);
export const programmeInterestEnum = pgEnum('programme_interest', PROGRAMME_INTERESTS);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    fullName: text().notNull(),
    phone: text(),
    role: roleEnum().notNull(),
    canManageStaff: boolean().notNull().default(false),
    /** False after a staff manager has deactivated the account. */
    isActive: boolean().notNull().default(true),
    programmeInterest: programmeInterestEnum(),
    photoKey: uuid().references((): AnyPgColumn => files.key),
    bio: text(),
    isNotificationMailEnabled: boolean().notNull().default(true),
    /** Identifies the user in a mail's unsubscribe link, and grants nothing else. */
    unsubscribeToken: uuid().notNull().defaultRandom().unique('users_unsubscribe_token_unique'),
    /** `fullName` and `email` after `normalizeSearchText`. */
    searchText: text().notNull(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.photoKey),
    check('users_email_lowercase', sql`${table.email} = lower(${table.email})`),
    check(
      'users_manager_is_active_staff',
      sql`not ${table.canManageStaff} or (${table.role} = 'staff' and ${table.isActive})`,
    ),
  ],
);
