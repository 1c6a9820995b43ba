import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { CreateMaterialRequest } from '@/services/generated/api';
import type { ApiUser } from '../api-user';
import type { MaterialSeed } from './seed-types';
import { uploadAsset } from './upload-asset';

/** Lessons refer to images by relative path, so that they also render in an editor's preview. */
const IMAGE_PATH_PATTERN = /\.\.\/\.\.\/assets\/[\w.-]+/g;

async function createLessonBody(staff: ApiUser, file: string): Promise<string> {
  let body = await readFile(path.join(__dirname, 'lessons', file), 'utf8');
  for (const imagePath of body.match(IMAGE_PATH_PATTERN) ?? []) {
    const fileKey = await uploadAsset(staff, 'material', path.basename(imagePath));
    body = body.replace(imagePath, `/files/${fileKey}`);
  }
  return body;
}

async function createRequest(staff: ApiUser, seed: MaterialSeed): Promise<CreateMaterialRequest> {
  if (seed.type === 'link') return seed;
  const { type, title, file } = seed;
  return type === 'text'
    ? { type, title, body: await createLessonBody(staff, file) }
    : { type, title, fileKey: await uploadAsset(staff, 'material', file) };
}

export async function seedMaterials(
  staff: ApiUser,
  moduleId: string,
  seeds: MaterialSeed[],
): Promise<void> {
  const requests = await Promise.all(seeds.map((seed) => createRequest(staff, seed)));
  for (const body of requests)
    await staff.api.POST('/modules/{id}/materials', { params: { path: { id: moduleId } }, body });
}
