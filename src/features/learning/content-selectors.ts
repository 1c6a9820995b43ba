import { maxBy } from 'es-toolkit/array/maxBy';
import { getMilestoneStatus, type MilestoneStatus } from '@/components/milestones/milestone-status';
import { findMaterial } from '@/domain/material-position';
import { findContinueModule } from '@/domain/module-progress';
import type { ContentModule, CourseContent, StudentMilestone } from '@/services/generated/api';

export interface ContentProps {
  content: CourseContent;
}

export interface ModuleProps extends ContentProps {
  /** An element of `content.modules`. */
  module: ContentModule;
}

/** The module to continue with. Staff have none. */
export function findCurrentModule(content: CourseContent): ContentModule | undefined {
  if (!content.enrollment) return undefined;
  const position = maxBy(content.positions, ({ viewedAt }) => Date.parse(viewedAt));
  const material = position && findMaterial(content, position.materialId);
  return findContinueModule(content.modules, material && { ...material, ...position });
}

export function getModuleNumber({ modules }: CourseContent, module: ContentModule): number {
  return modules.indexOf(module) + 1;
}

export function listModuleMilestones(
  { milestones }: CourseContent,
  module: ContentModule,
): StudentMilestone[] {
  return milestones.filter(({ moduleId }) => moduleId === module.id);
}

/** Staff have no enrollment, so no milestone is due or overdue for them. */
export function getViewerMilestoneStatus(
  { enrollment }: CourseContent,
  milestone: StudentMilestone,
): MilestoneStatus {
  return enrollment ? getMilestoneStatus(milestone) : 'later';
}
