import { normalizeLine } from '../../http/validation.rules.ts';

export interface AssessedMilestone {
  id: string;
  title: string;
  requiresSubmission: boolean;
}

export interface GradeLabel {
  label: string;
  milestoneId?: string | null;
}

/** A gradebook column: a milestone, or the grades that share a label. */
export interface Assessment {
  key: string;
  title: string;
  milestone?: AssessedMilestone;
}

/** The comparable form of a grade's `label`: without letter case and spacing. */
export function foldLabel(label: string): string {
  return normalizeLine(label).toLowerCase().replaceAll(' ', '');
}

export function findMilestoneByLabel<Milestone extends { title: string }>(
  milestones: readonly Milestone[],
  label: string,
): Milestone | undefined {
  const foldedLabel = foldLabel(label);
  return milestones.find(({ title }) => foldLabel(title) === foldedLabel);
}

/**
 * Returns a function that gives a grade's `Assessment.key`. A grade without `milestoneId` belongs
 * to the milestone that has its label as title. A class has few labels, so their keys are cached.
 */
export function createKeyResolver(
  milestones: readonly AssessedMilestone[],
): (grade: GradeLabel) => string {
  const keysByLabel = new Map<string, string>();
  return ({ label, milestoneId }) => {
    if (milestoneId) return milestoneId;
    const key =
      keysByLabel.get(label) ?? findMilestoneByLabel(milestones, label)?.id ?? foldLabel(label);
    keysByLabel.set(label, key);
    return key;
  };
}

/**
 * The `milestones` that require a submission or have a grade, in their order, and then the other
 * labels in the order and the spelling of their first use.
 */
export function listAssessments(
  milestones: readonly AssessedMilestone[],
  grades: readonly (GradeLabel & { recordedAt: Date | string })[],
): Assessment[] {
  const resolveKey = createKeyResolver(milestones);
  const firstGrades = new Map<string, (typeof grades)[number]>();
  for (const grade of grades) {
    const key = resolveKey(grade);
    const firstGrade = firstGrades.get(key);
    if (!firstGrade || grade.recordedAt < firstGrade.recordedAt) firstGrades.set(key, grade);
  }

  const milestoneAssessments = milestones
    .filter(({ id, requiresSubmission }) => requiresSubmission || firstGrades.has(id))
    .map((milestone) => ({ key: milestone.id, title: milestone.title, milestone }));
  const labelAssessments = [...firstGrades]
    .filter(([key]) => !milestones.some(({ id }) => id === key))
    .map(([key, { label, recordedAt }]) => ({ key, label, timeMs: new Date(recordedAt).getTime() }))
    .sort((first, second) => first.timeMs - second.timeMs || first.key.localeCompare(second.key))
    .map(({ key, label }) => ({ key, title: label }));
  return [...milestoneAssessments, ...labelAssessments];
}
