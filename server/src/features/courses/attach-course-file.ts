import type { Transaction } from '../../db/database.ts';
import type { FileRow } from '../../db/schema/files.ts';
import { ApiError } from '../../http/api-error.ts';
import { attachFile } from '../files/file-references.service.ts';

/** The purpose `cover` accepts only images. */
const PURPOSES_BY_FIELD = {
  coverKey: 'cover',
  instructions: 'cover',
  posterKey: 'cover',
  fileKey: 'material',
  body: 'material',
  captionsKey: 'captions',
} as const;

interface CourseFileReference {
  field: keyof typeof PURPOSES_BY_FIELD;
  fileKey: string;
  userId: string;
}

/** Attaches a file to a course's record. A refusal names the request `field` that held its key. */
export async function attachCourseFile(
  transaction: Transaction,
  { field, fileKey, userId }: CourseFileReference,
): Promise<FileRow> {
  try {
    return await attachFile(transaction, { fileKey, userId, purpose: PURPOSES_BY_FIELD[field] });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new ApiError(error.code, error.message, { fieldErrors: { [field]: error.code } });
  }
}
