import { countCompletedModules } from '@/domain/module-progress';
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

interface Completion {
  courseId: string;
  /** Null undoes the completion. */
  completedAt: string | null;
}

export interface ModuleCompletion extends Completion {
  moduleId: string;
}

export interface MilestoneCompletion extends Completion {
  milestoneId: string;
}

/** The later edit replaces the earlier, except an undo that lets a new completion set its own time. */
export function mergeCompletions<Edit extends Completion>(earlier: Edit, later: Edit): Edit | null {
  return !earlier.completedAt && later.completedAt ? null : later;
}

/** Keeps the `completedAt` of a record that is already complete, as the server does. */
function setCompletedAt<Item extends { completedAt: string | null }>(
  item: Item,
  { completedAt }: Completion,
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

function updateMilestones<Milestone extends StudentMilestone>(
  milestones: Milestone[],
  completion: ModuleCompletion,
): Milestone[] {
  return milestones.map((milestone) =>
    milestone.moduleId === completion.moduleId && !milestone.requiresSubmission
      ? setCompletedAt(milestone, completion)
      : milestone,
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

export function applyMilestoneCompletion<Data extends { milestones: StudentMilestone[] }>(
  data: Data,
  completion: MilestoneCompletion,
): Data {
  return {
    ...data,
    milestones: data.milestones.map((milestone) =>
      milestone.id === completion.milestoneId ? setCompletedAt(milestone, completion) : milestone,
    ),
  };
}
