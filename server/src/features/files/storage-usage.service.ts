import { and, eq, ne, or, sql, sum, type SQL } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { files, uploads } from '../../db/schema/files.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { isApproved } from '../course-access/course-access.ts';
import { isFileCounted } from './file-references.ts';
import type { StorageUsage } from './uploads.schemas.ts';

const BYTES_PER_GIGABYTE = 1_000_000_000;

async function getLimitBytes(
  executor: QueryExecutor,
  config: Config,
  studentId: string,
): Promise<number> {
  const isEverApproved = or(isApproved, enrollments.wasApproved);
  const enrollmentCount = await executor.$count(
    enrollments,
    and(eq(enrollments.studentId, studentId), isEverApproved),
  );
  const gigabytes =
    enrollmentCount > 0 ? config.STORAGE_LIMIT_GB : config.UNENROLLED_STORAGE_LIMIT_GB;
  return Math.round(gigabytes * BYTES_PER_GIGABYTE);
}

/** Stored files plus the declared sizes of the uploads in progress that match `uploadCondition`. */
async function calculateUsedBytes(
  executor: QueryExecutor,
  userId: string,
  uploadCondition?: SQL,
): Promise<number> {
  const reservedBytes = executor
    .select({ sizeBytes: sum(uploads.sizeBytes) })
    .from(uploads)
    .where(and(eq(uploads.uploaderId, userId), ne(uploads.status, 'refused'), uploadCondition));
  const usedBytes = sql`coalesce(${sum(files.sizeBytes)}, 0) + coalesce(${reservedBytes}, 0)`;
  const rows = await executor
    .select({ usedBytes: usedBytes.mapWith(Number) })
    .from(files)
    .where(and(eq(files.uploaderId, userId), isFileCounted()));
  return getOnlyRow(rows).usedBytes;
}

export async function getStorageUsage(
  { database, config }: Dependencies,
  studentId: string,
): Promise<StorageUsage> {
  return {
    usedBytes: await calculateUsedBytes(database, studentId),
    limitBytes: await getLimitBytes(database, config, studentId),
  };
}

/** Call after `lockUploads`. Other uploads of `fileKey` are repeats, and staff have no limit. */
export async function assertStorageAvailable(
  transaction: Transaction,
  config: Config,
  { uploaderId, fileKey, sizeBytes }: { uploaderId: string; fileKey: string; sizeBytes: number },
): Promise<void> {
  const isStudent = and(eq(users.id, uploaderId), eq(users.role, 'student'));
  if ((await transaction.$count(users, isStudent)) === 0) return;

  const limitBytes = await getLimitBytes(transaction, config, uploaderId);
  const usedBytes = await calculateUsedBytes(transaction, uploaderId, ne(uploads.fileKey, fileKey));
  if (usedBytes + sizeBytes > limitBytes) {
    throw new ApiError(
      'storage_limit_reached',
      `sizeBytes ${sizeBytes} plus usedBytes ${usedBytes} exceeds limitBytes ${limitBytes}`,
    );
  }
}
