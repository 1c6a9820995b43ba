import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { materialImages } from '../../db/schema/courses.ts';
import { ApiError } from '../../http/api-error.ts';
import { attachCourseFile } from '../courses/attach-course-file.ts';
import { getFileKind } from '../files/files.rules.ts';
import { extractImageKeys } from './markdown.rules.ts';
import type { Material } from './materials.schemas.ts';

export async function attachMaterialFiles(
  transaction: Transaction,
  { userId, type, fileKeys }: { userId: string; type: Material['type']; fileKeys: string[] },
): Promise<void> {
  const field = type === 'text' ? 'body' : 'fileKey';
  const expectedKind = type === 'text' ? 'image' : type;
  for (const fileKey of fileKeys) {
    const { mime } = await attachCourseFile(transaction, { field, fileKey, userId });
    if (getFileKind(mime) !== expectedKind) {
      throw new ApiError(
        'file_type_unsupported',
        `file ${fileKey} has mime ${mime}, which a material of type ${type} cannot use`,
        { fieldErrors: { [field]: 'file_type_unsupported' } },
      );
    }
  }
}

export async function replaceMaterialImages(
  transaction: Transaction,
  materialId: string,
  body: string,
): Promise<void> {
  await transaction.delete(materialImages).where(eq(materialImages.materialId, materialId));
  const rows = extractImageKeys(body).map((fileKey) => ({ materialId, fileKey }));
  if (rows.length > 0) await transaction.insert(materialImages).values(rows);
}
