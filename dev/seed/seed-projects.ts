import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readData } from '@/services/api-client';
import type { CourseDetail } from '@/services/generated/api';
import type { ApiUser } from '../api-user';
import type { ProjectSeed } from './seed-types';

export function getArtworkPath(artwork: string): string {
  return path.join(__dirname, 'work', `${artwork}.jpg`);
}

/** Uploads each artwork once, and resolves to its file key. */
export type ArtworkUploader = (artwork: string) => Promise<string>;

export function createArtworkUploader(student: ApiUser): ArtworkUploader {
  const fileKeys = new Map<string, string>();
  return async (artwork) => {
    const fileKey =
      fileKeys.get(artwork) ??
      (await student.uploadFile('work', await readFile(getArtworkPath(artwork)))).fileKey;
    fileKeys.set(artwork, fileKey);
    return fileKey;
  };
}

export async function seedProjects(
  student: ApiUser,
  projects: ProjectSeed[],
  courses: CourseDetail[] = [],
  uploadArtwork: ArtworkUploader = createArtworkUploader(student),
): Promise<void> {
  // The list shows the most recently changed project first.
  for (const { course, items = [], ...fields } of [...projects].reverse()) {
    const courseId = courses.find(({ title }) => title === course?.title)?.id;
    const { id } = await readData(student.api.POST('/projects', { body: { courseId, ...fields } }));
    for (const { artwork, caption } of items) {
      const body = { fileKey: await uploadArtwork(artwork), caption };
      await student.api.POST('/projects/{id}/items', { params: { path: { id } }, body });
    }
  }
}
