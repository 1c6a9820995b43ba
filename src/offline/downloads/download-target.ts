import type { ContentModule, CourseContent, Material } from '@/services/generated/api';
import { countOriginals, listAssets } from './asset';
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
  return materials.flatMap((material) => {
    const { id, moduleId, title, type, fileKey, sizeBytes, md5, mime } = material;
    const file = fileKey && sizeBytes && md5 && mime ? { fileKey, sizeBytes, md5, mime } : null;
    if (!file && type !== 'text') return [];
    return { id, courseId, moduleId, title, type, file, assets: listAssets(courseId, material) };
  });
}

/** False when `target` has only lesson bodies, which are prefetched on any network. */
export function hasFiles({ sources }: DownloadTarget): boolean {
  return sources.some(({ file, assets = [] }) => file || countOriginals(assets) > 0);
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

/** `sources` is empty for a material that needs a connection. */
export function createMaterialTarget(courseId: string, material: Material): DownloadTarget {
  const { id, title } = material;
  return { kind: 'material', id, courseId, title, sources: listSources(courseId, [material]) };
}

export function createSourceTarget(source: DownloadSource): DownloadTarget {
  const { id, courseId, moduleId, title, type, file, assets } = source;
  const sources = [{ id, courseId, moduleId, title, type, file, assets }];
  return { kind: 'material', id, courseId, title, sources };
}
