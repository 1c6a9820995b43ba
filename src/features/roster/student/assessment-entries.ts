import type {
  AcademicRecord,
  Grade,
  StudentReport,
  SubmissionSummary,
} from '@/services/generated/api';
import { createKeyResolver } from '@server/features/grades/assessments.rules';

/** A submission, a grade, or a submission with its milestone's latest grade. */
export interface AssessmentEntry {
  id: string;
  title: string;
  submission?: SubmissionSummary;
  record?: AcademicRecord;
  /** The latest different value that `record.grade` has had. */
  previousGrade?: Grade;
}

/** Submissions in the order of their milestones, and then the other `grades`, newest first. */
export function listAssessmentEntries(
  grades: AcademicRecord[],
  { milestones = [], gradeRevisions = [] }: Partial<StudentReport> = {},
): AssessmentEntry[] {
  const resolveKey = createKeyResolver(milestones);
  const submissionEntries = milestones.flatMap(({ id, title, submission }) =>
    submission
      ? { id, title, submission, record: grades.find((grade) => resolveKey(grade) === id) }
      : [],
  );
  const gradeEntries = grades
    .filter((record) => !submissionEntries.some((entry) => entry.record === record))
    .map((record) => ({ id: record.id, title: record.label, record }));

  return [...submissionEntries, ...gradeEntries].map((entry) => ({
    ...entry,
    previousGrade: gradeRevisions.find(
      ({ gradeId, grade }) => gradeId === entry.record?.id && grade !== entry.record.grade,
    )?.grade,
  }));
}
