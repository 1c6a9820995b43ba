import {
  index,
  integer,
  pgEnum,
  pgTable,
  real,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { FILE_PURPOSES } from '../../features/files/files.rules.ts';
import type { ErrorCode } from '../../http/error.rules.ts';
import { createTimestampColumn } from '../columns.ts';
import { users } from './users.ts';

export const filePurposeEnum = pgEnum('file_purpose', FILE_PURPOSES);

/** A row is never updated. Phones keep copies of its fields. */
export const files = pgTable(
  'files',
  {
    key: uuid().primaryKey().defaultRandom(),
    /** Identifies the `FileStorage` entry. A client may reuse a deleted `key`, but never this id. */
    storageId: uuid().notNull().unique().defaultRandom(),
    uploaderId: uuid().references((): AnyPgColumn => users.id, { onDelete: 'set null' }),
    idempotencyKey: text(),
    purpose: filePurposeEnum().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    md5: text().notNull(),
    width: integer(),
    height: integer(),
    pageCount: integer(),
    durationSeconds: real(),
    /** Base64. */
    thumbhash: text(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [unique().on(table.uploaderId, table.idempotencyKey), index().on(table.createdAt)],
);

export type FileRow = typeof files.$inferSelect;

/** `multipart` is an open `POST /files`. The others are the states of a resumable upload. */
export const uploadStatusEnum = pgEnum('upload_status', [
  'multipart',
  'receiving',
  'processing',
  'failed',
  'refused',
]);

/** A file that is not stored yet. Unless refused, it reserves `sizeBytes` of the storage limit. */
export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey().defaultRandom(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The `key` that its row in `files` will have. */
    fileKey: uuid().notNull(),
    purpose: filePurposeEnum().notNull(),
    sizeBytes: integer().notNull(),
    status: uploadStatusEnum().notNull(),
    errorCode: text().$type<ErrorCode>(),
    activeAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.uploaderId, table.fileKey)],
);

export type UploadRow = typeof uploads.$inferSelect;
