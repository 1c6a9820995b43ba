import type { MaterialType } from '@/services/generated/api';

export function getCourseDraftId(courseId: string): string {
  return `course/${courseId}`;
}

export function getModuleDraftId(courseId: string, moduleId?: string): string {
  return moduleId ? `module/${moduleId}` : `course/${courseId}/new-module`;
}

export function getOutlineDraftId(courseId: string): string {
  return `course/${courseId}/outline`;
}

export function getMilestoneDraftId(courseId: string, milestoneId?: string): string {
  return milestoneId ? `milestone/${milestoneId}` : `course/${courseId}/new-milestone`;
}

export function getMaterialDraftId(
  moduleId: string,
  type: MaterialType,
  materialId?: string,
): string {
  return materialId ? `material/${materialId}` : `module/${moduleId}/new-${type}`;
}
