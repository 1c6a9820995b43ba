import { countCompletedModules } from '@/lib/module-progress';
import type {
  CourseContent,
  Dashboard,
  DashboardModule,
  Enrollment,
  StudentMilestone,
} from '@/services/generated/api';
import {
  calculateProgressPercent,
  getStatusForProgress,
} from '@server/features/progress/progress.rules';

export interface ModuleCompletion {
  courseId: string;
  moduleId: string;
  /** Null undoes the completion. */
  completedAt: string | null;
}

/** Keeps the `completedAt` of a record that is already complete, as the server does. */
function setCompletedAt<Item extends { completedAt: string | null }>(
  item: Item,
  { completedAt }: ModuleCompletion,
): Item {
  return { ...item, completedAt: completedAt ? (item.completedAt ?? completedAt) : null };
}

function updateModules<Module extends DashboardModule>(
  modules: Module[],
  completion: ModuleCompletion,
): Module[] {
  return modules.map((module) =>
    module.id === completion.moduleId ? setCompletedAt(module, completion) : module,
  );
}

function updateMilestones(
  milestones: StudentMilestone[],
  completion: ModuleCompletion,
): StudentMilestone[] {
  return milestones.map((milestone) =>
    milestone.moduleId === completion.moduleId ? setCompletedAt(milestone, completion) : milestone,
  );
}

function calculateProgress(
  { status }: Enrollment,
  modules: DashboardModule[],
): Pick<Enrollment, 'progressPct' | 'status'> {
  const progressPct = calculateProgressPercent(countCompletedModules(modules), modules.length);
  return { progressPct, status: getStatusForProgress(status, progressPct) };
}

export function applyCompletionToContent(
  content: CourseContent,
  completion: ModuleCompletion,
): CourseContent {
  const { enrollment } = content;
  const modules = updateModules(content.modules, completion);
  return {
    ...content,
    modules,
    enrollment: enrollment && { ...enrollment, ...calculateProgress(enrollment, modules) },
    milestones: updateMilestones(content.milestones, completion),
  };
}

export function applyCompletionToDashboard(
  dashboard: Dashboard,
  completion: ModuleCompletion,
): Dashboard {
  return {
    ...dashboard,
    enrollments: dashboard.enrollments.map((enrollment) => {
      if (enrollment.courseId !== completion.courseId) return enrollment;
      const modules = updateModules(enrollment.modules, completion);
      return { ...enrollment, modules, ...calculateProgress(enrollment, modules) };
    }),
    milestones: updateMilestones(dashboard.milestones, completion),
  };
}
