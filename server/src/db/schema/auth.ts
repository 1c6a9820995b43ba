import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.ts';
import { users } from './users.ts';

export const authSessions = pgTable(
  'auth_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null until the first refresh. */
    lastUsedTokenHash: text(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const accessTokens = pgTable(
  'access_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

/** Identifies a session for one file. The user's access to the file is checked on each request. */
export const streamTokens = pgTable(
  'stream_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
    streamedFileKey: uuid().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

/** A replaced token stays until it expires, so that its reuse is detected. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    /** The token that was exchanged for this one. Null for a session's first token. */
    previousTokenHash: text(),
    sessionId: uuid()
      .notNull()
      .references(() => authSessions.id, { onDelete: 'cascade' }),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.expiresAt)],
);

export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

export const passwordResetTokens = pgTable(
  'password_reset_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The refresh tokens of deleted accounts. A refresh with one returns `account_deleted`. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
  expiresAt: createTimestampColumn().notNull(),
});

/** rate-limiter-flexible requires these column names, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the Unix epoch. */
  expire: bigint({ mode: 'number' }),
});
