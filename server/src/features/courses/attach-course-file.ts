import type { Transaction } from '../../db/database.ts';
import type { FileRow } from '../../db/schema/files.ts';
import { ApiError } from '../../http/api-error.ts';
import { attachFile } from '../files/file-references.service.ts';

interface CourseFileReference {
  field: 'coverKey' | 'fileKey' | 'body' | 'instructions';
  fileKey: string;
  userId: string;
}

/** Attaches a file to a course's record. A refusal names the request `field` that held its key. */
export async function attachCourseFile(
  transaction: Transaction,
  { field, fileKey, userId }: CourseFileReference,
): Promise<FileRow> {
  // The purpose `cover` accepts only images.
  const purpose = field === 'coverKey' || field === 'instructions' ? 'cover' : 'material';
  try {
    return await attachFile(transaction, { fileKey, userId, purpose });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new ApiError(error.code, error.message, { fieldErrors: { [field]: error.code } });
  }
}
