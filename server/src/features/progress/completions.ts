/** What a student has completed in one enrollment. */
export interface Completions {
  moduleProgress: { moduleId: string; completedAt: Date }[];
  milestoneProgress: { milestoneId: string; completedAt: Date }[];
}

/** Selects `Completions` in a relational query on enrollments. */
export const COMPLETION_RELATIONS = {
  moduleProgress: { columns: { moduleId: true, completedAt: true } },
  milestoneProgress: { columns: { milestoneId: true, completedAt: true } },
} as const;

export function findModuleCompletedAt(
  completions: Completions | undefined,
  moduleId: string,
): Date | null {
  return completions?.moduleProgress.find((row) => row.moduleId === moduleId)?.completedAt ?? null;
}

export function findMilestoneCompletedAt(
  completions: Completions | undefined,
  { id, moduleId }: { id: string; moduleId: string | null },
): Date | null {
  if (moduleId) return findModuleCompletedAt(completions, moduleId);
  return completions?.milestoneProgress.find((row) => row.milestoneId === id)?.completedAt ?? null;
}
