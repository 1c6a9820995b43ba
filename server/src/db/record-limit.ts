import { eq, getTableName } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { ApiError } from '../http/api-error.ts';
import type { ErrorCode } from '../http/error.rules.ts';
import { acquireAdvisoryLock } from './advisory-lock.ts';
import type { Transaction } from './database.ts';

interface RecordLimit {
  ownerColumn: PgColumn;
  ownerId: string;
  maxCount: number;
  errorCode: ErrorCode;
}

/** Call before inserting a row of `ownerId`. Concurrent callers wait for the commit. */
export async function assertBelowRecordLimit(
  transaction: Transaction,
  { ownerColumn, ownerId, maxCount, errorCode }: RecordLimit,
): Promise<void> {
  const tableName = getTableName(ownerColumn.table);
  await acquireAdvisoryLock(transaction, `${tableName}/${ownerId}`);
  if ((await transaction.$count(ownerColumn.table, eq(ownerColumn, ownerId))) >= maxCount) {
    throw new ApiError(errorCode, `user ${ownerId} has the limit of ${maxCount} ${tableName}`);
  }
}
