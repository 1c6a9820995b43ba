import type { ContentModule, CourseContent, Material } from '@/services/generated/api';
import type { DownloadSource } from './download';

/** What the user downloads or removes in one action. */
export interface DownloadTarget {
  kind: 'course' | 'module' | 'material';
  id: string;
  courseId: string;
  title: string;
  sources: DownloadSource[];
}

function listSources(courseId: string, materials: Material[]): DownloadSource[] {
  return materials.flatMap(({ id, moduleId, title, type, fileKey, sizeBytes, md5, mime }) =>
    fileKey && sizeBytes && md5 && mime
      ? { id, courseId, moduleId, title, type, file: { fileKey, sizeBytes, md5, mime } }
      : [],
  );
}

export function createCourseTarget({ course, modules }: CourseContent): DownloadTarget {
  const { id, title } = course;
  const materials = modules.flatMap((module) => module.materials);
  return { kind: 'course', id, courseId: id, title, sources: listSources(id, materials) };
}

export function createModuleTarget(courseId: string, module: ContentModule): DownloadTarget {
  const { id, title, materials } = module;
  return { kind: 'module', id, courseId, title, sources: listSources(courseId, materials) };
}

/** `sources` is empty for a material without a file. */
export function createMaterialTarget(courseId: string, material: Material): DownloadTarget {
  const { id, title } = material;
  return { kind: 'material', id, courseId, title, sources: listSources(courseId, [material]) };
}

export function createSourceTarget(source: DownloadSource): DownloadTarget {
  const { id, courseId, moduleId, title, type, file } = source;
  const sources = [{ id, courseId, moduleId, title, type, file }];
  return { kind: 'material', id, courseId, title, sources };
}
