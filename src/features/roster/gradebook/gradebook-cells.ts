import type { AcademicRecord, GradebookRow } from '@/services/generated/api';
import type { GradeLabel } from '@server/features/grades/assessments.rules';

export type KeyResolver = (grade: GradeLabel) => string;

type Cell =
  | { status: 'graded'; record: AcademicRecord; submissionId: string | undefined }
  | { status: 'unreturned' | 'returned'; submissionId: string }
  | { status: 'overdue' | 'empty' };

/** Shows the latest grade, unless a version waits for its review. */
export function getCell(row: GradebookRow, assessmentKey: string, resolveKey: KeyResolver): Cell {
  const record = row.grades.find((grade) => resolveKey(grade) === assessmentKey);
  const submission = row.submissions.find(({ milestoneId }) => milestoneId === assessmentKey);

  if (submission?.isReturned === false)
    return { status: 'unreturned', submissionId: submission.id };
  if (record) return { status: 'graded', record, submissionId: submission?.id };
  if (submission) return { status: 'returned', submissionId: submission.id };
  return { status: row.overdueMilestoneIds.includes(assessmentKey) ? 'overdue' : 'empty' };
}

/** The phone's form of the `ungraded` filter. `classLabels` are those of the whole class. */
export function isUngraded(
  row: GradebookRow,
  classLabels: GradeLabel[],
  resolveKey: KeyResolver,
): boolean {
  const gradedKeys = new Set(row.grades.map(resolveKey));
  return (
    row.submissions.some(({ isReturned }) => !isReturned) ||
    classLabels.some((label) => !gradedKeys.has(resolveKey(label)))
  );
}
