import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { gradeRevisions } from '../../db/schema/grade-revisions.ts';
import { checkboxStates, materialPositions, notes } from '../../db/schema/study.ts';

async function readEnrollments(transaction: Transaction, userId: string): Promise<object[]> {
  const titleQuery = { columns: { id: true, title: true } } as const;
  const rows = await transaction.query.enrollments.findMany({
    where: eq(enrollments.studentId, userId),
    orderBy: enrollments.appliedAt,
    columns: { studentId: false, reapplicationId: false, wasApproved: false },
    with: {
      course: { ...titleQuery, with: { modules: titleQuery, milestones: titleQuery } },
      moduleProgress: true,
      milestoneProgress: true,
      grades: { columns: { label: true, grade: true, remarks: true, recordedAt: true } },
    },
  });
  return rows.map(({ course, moduleProgress, milestoneProgress, ...enrollment }) => ({
    courseTitle: course.title,
    ...enrollment,
    completedModules: moduleProgress.map(({ moduleId, completedAt }) => ({
      ...course.modules.find(({ id }) => id === moduleId),
      completedAt,
    })),
    completedMilestones: milestoneProgress.map(({ milestoneId, completedAt }) => ({
      ...course.milestones.find(({ id }) => id === milestoneId),
      completedAt,
    })),
  }));
}

function readGradeRevisions(transaction: Transaction, userId: string): Promise<object[]> {
  const { enrollmentId, label, grade, remarks, recordedAt, replacedAt } = gradeRevisions;
  return transaction
    .select({ enrollmentId, label, grade, remarks, recordedAt, replacedAt })
    .from(gradeRevisions)
    .innerJoin(enrollments, eq(enrollments.id, enrollmentId))
    .where(eq(enrollments.studentId, userId))
    .orderBy(gradeRevisions.sequenceNumber);
}

/** A user's enrollments with their progress and grades, notes, checklists and reading positions. */
export async function readStudyRecords(transaction: Transaction, userId: string): Promise<object> {
  return {
    enrollments: await readEnrollments(transaction, userId),
    earlierGrades: await readGradeRevisions(transaction, userId),
    notes: await transaction.query.notes.findMany({
      where: eq(notes.ownerId, userId),
      orderBy: notes.createdAt,
      columns: { ownerId: false },
    }),
    checkboxStates: await transaction.query.checkboxStates.findMany({
      where: eq(checkboxStates.userId, userId),
      orderBy: checkboxStates.updatedAt,
      columns: { id: false, userId: false },
    }),
    readingPositions: await transaction.query.materialPositions.findMany({
      where: eq(materialPositions.userId, userId),
      columns: { userId: false, materialId: false },
      with: { material: { columns: { id: true, title: true } } },
    }),
  };
}
