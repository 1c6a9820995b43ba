import type { Transaction } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { attachCourseFile } from '../courses/attach-course-file.ts';
import type { Material } from './materials.schemas.ts';

const FILE_FIELDS = ['captionsKey', 'posterKey'] as const;
const VIDEO_FIELDS = ['chapters', ...FILE_FIELDS] as const;

type VideoFields = Pick<Material, (typeof VIDEO_FIELDS)[number]>;

/** Applies `changes` to the fields that only a video has. They are null for any other `type`. */
export function mergeVideoFields(
  type: Material['type'],
  current: VideoFields,
  changes: VideoFields,
): VideoFields {
  if (type === 'video') {
    const { chapters, captionsKey, posterKey } = { ...current, ...changes };
    return { chapters, captionsKey, posterKey };
  }
  const field = VIDEO_FIELDS.find((name) => changes[name]);
  if (field) {
    throw new ApiError('invalid_input', `${field} requires type video, not ${type}`, {
      fieldErrors: { [field]: 'invalid' },
    });
  }
  return { chapters: null, captionsKey: null, posterKey: null };
}

export function getVideoFileKeys(fields: VideoFields): string[] {
  return FILE_FIELDS.flatMap((field) => fields[field] ?? []);
}

export async function attachVideoFiles(
  transaction: Transaction,
  userId: string,
  fields: VideoFields,
): Promise<void> {
  for (const field of FILE_FIELDS) {
    const fileKey = fields[field];
    if (fileKey) await attachCourseFile(transaction, { field, fileKey, userId });
  }
}
