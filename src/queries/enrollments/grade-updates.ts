import {
  createCacheInvalidation,
  createCacheUpdate,
  type CacheUpdate,
} from '@/offline/cache/cache-update';
import { createPageUpdate } from '../core/page-updates';
import { getGradebookKey, getGradebookSummaryKey } from './gradebook';
import { getRosterKey } from './roster';
import { getStudentReportKey } from './student-report';
import { getMilestoneRosterKey } from '../submissions/milestone-roster';
import { SUBMISSIONS_KEY } from '../submissions/submissions';
import type {
  AcademicRecord,
  Grade,
  Submission,
  SubmissionSummary,
} from '@/services/generated/api';

/** A large class has many pages, which one grade must not refetch. */
function markExact(update: CacheUpdate): CacheUpdate {
  return { ...update, isExact: true };
}

/** Applies `updateGrades` to every saved copy of a student's grades. */
export function createGradeUpdates(
  courseId: string,
  { enrollmentId }: Pick<AcademicRecord, 'enrollmentId'>,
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
export function createSubmissionGradeUpdates(
  { id, milestoneId }: AcademicRecord,
  grade: Grade | null,
): CacheUpdate[] {
  if (!milestoneId) return [];
  const applyGrade = <Saved extends Submission | SubmissionSummary>(saved: Saved): Saved =>
    saved.academicRecordId === id ? { ...saved, grade } : saved;
  return [
    createCacheUpdate(SUBMISSIONS_KEY, (submissions) => submissions.map(applyGrade)),
    createCacheUpdate(getMilestoneRosterKey(milestoneId), (entries) =>
      entries.map((entry) => ({
        ...entry,
        submission: entry.submission && applyGrade(entry.submission),
      })),
    ),
  ];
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
