import type { Transaction } from '../../db/database.ts';
import type { FileRow } from '../../db/schema/files.ts';
import { ApiError } from '../../http/api-error.ts';
import { attachFile } from '../files/file-references.service.ts';

interface CourseFileReference {
  field: 'coverKey' | 'fileKey' | 'body';
  fileKey: string;
  userId: string;
}

/** Attaches a cover or a material's file. A refusal names the request `field` that held its key. */
export async function attachCourseFile(
  transaction: Transaction,
  { field, fileKey, userId }: CourseFileReference,
): Promise<FileRow> {
  const purpose = field === 'coverKey' ? 'cover' : 'material';
  try {
    return await attachFile(transaction, { fileKey, userId, purpose });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new ApiError(error.code, error.message, { fieldErrors: { [field]: error.code } });
  }
}
