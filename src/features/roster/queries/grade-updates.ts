import {
  createCacheInvalidation,
  createCacheUpdate,
  type CacheUpdate,
} from '@/offline/cache/cache-update';
import { createPageUpdate } from '@/queries/core/page-updates';
import { getGradebookKey, getGradebookSummaryKey } from '@/queries/enrollments/gradebook';
import { getRosterKey } from '@/queries/enrollments/roster';
import { getStudentReportKey } from '@/queries/enrollments/student-report';
import { getMilestoneRosterKey } from '@/queries/submissions/milestone-roster';
import { SUBMISSIONS_KEY } from '@/queries/submissions/submissions';
import type { AcademicRecord } from '@/services/generated/api';

/** A large class has many pages, which one grade must not refetch. */
function markExact(update: CacheUpdate): CacheUpdate {
  return { ...update, isExact: true };
}

/** Applies `updateGrades` to every saved copy of a student's grades. */
export function createGradeUpdates(
  courseId: string,
  { enrollmentId }: AcademicRecord,
  updateGrades: (grades: AcademicRecord[]) => AcademicRecord[],
): CacheUpdate[] {
  function updateRow<Row extends { id: string; grades: AcademicRecord[] }>(row: Row): Row {
    return row.id === enrollmentId ? { ...row, grades: updateGrades(row.grades) } : row;
  }

  const pageUpdates = [
    createPageUpdate(getRosterKey(courseId), (page) => ({
      ...page,
      items: page.items.map(updateRow),
    })),
    createPageUpdate(getGradebookKey(courseId), (page) => ({
      ...page,
      items: page.items.map(updateRow),
    })),
  ];
  return [
    ...pageUpdates.map(markExact),
    createCacheUpdate(getStudentReportKey(enrollmentId), (report) => ({
      ...report,
      entry: updateRow(report.entry),
    })),
    createCacheInvalidation(getGradebookSummaryKey(courseId)),
  ];
}

/** The server applies a record's correction or deletion to the submission that has its grade. */
export function createSubmissionInvalidations({ milestoneId }: AcademicRecord): CacheUpdate[] {
  if (!milestoneId) return [];
  return [SUBMISSIONS_KEY, getMilestoneRosterKey(milestoneId)].map(createCacheInvalidation);
}

/** Makes a grade's label a suggestion in grade entry and a column of the gradebook. */
export function createLabelUpdates(
  courseId: string,
  { label, milestoneId = null, recordedAt }: AcademicRecord,
): CacheUpdate[] {
  return [
    markExact(
      createPageUpdate(getRosterKey(courseId), (page) => ({
        ...page,
        gradeLabels: [...new Set([label, ...page.gradeLabels])],
      })),
    ),
    createCacheUpdate(getGradebookSummaryKey(courseId), (summary) =>
      summary.labels.some((saved) => saved.label === label && saved.milestoneId === milestoneId)
        ? summary
        : { ...summary, labels: [...summary.labels, { label, milestoneId, recordedAt }] },
    ),
  ];
}
