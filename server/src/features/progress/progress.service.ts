import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { modules } from '../../db/schema/courses.ts';
import { enrollments, moduleProgress } from '../../db/schema/enrollments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import { resolveEditTime } from '../../http/edit-time.ts';
import { createNotEnrolledError } from '../course-access/course-access.ts';
import { hasCourseAccess } from '../enrollments/enrollments.rules.ts';
import type { Enrollment } from '../enrollments/enrollments.schemas.ts';
import type { CompletionRequest } from './progress.schemas.ts';
import { recalculateProgress } from './recalculate-progress.ts';

async function lockApprovedEnrollment(
  transaction: Transaction,
  studentId: string,
  moduleId: string,
): Promise<Pick<Enrollment, 'id' | 'courseId'>> {
  const [enrollment] = await transaction
    .select({ id: enrollments.id, courseId: enrollments.courseId, status: enrollments.status })
    .from(enrollments)
    .innerJoin(modules, eq(modules.courseId, enrollments.courseId))
    .where(and(eq(modules.id, moduleId), eq(enrollments.studentId, studentId)))
    .for('no key update', { of: enrollments });
  if (enrollment && hasCourseAccess(enrollment.status)) return enrollment;

  const module = await transaction.query.modules.findFirst({ where: eq(modules.id, moduleId) });
  throw createNotEnrolledError(requireRecord(module, 'module', moduleId).courseId);
}

export function completeModule(
  { database, clock }: Dependencies,
  studentId: string,
  moduleId: string,
  request: CompletionRequest,
): Promise<Enrollment> {
  const completedAt = resolveEditTime(clock, request.completedAt);
  return database.transaction(async (transaction) => {
    const { id, courseId } = await lockApprovedEnrollment(transaction, studentId, moduleId);
    // Selecting from modules inserts nothing if the module was deleted during the lock wait.
    await transaction.execute(sql`
      insert into ${moduleProgress} (enrollment_id, module_id, completed_at)
      select ${id}, ${modules.id}, ${completedAt} from ${modules} where ${modules.id} = ${moduleId}
      on conflict do nothing`);
    return getOnlyRow(await recalculateProgress(transaction, courseId, eq(enrollments.id, id)));
  });
}

export function undoModuleCompletion(
  { database }: Dependencies,
  studentId: string,
  moduleId: string,
): Promise<Enrollment> {
  return database.transaction(async (transaction) => {
    const { id, courseId } = await lockApprovedEnrollment(transaction, studentId, moduleId);
    await transaction
      .delete(moduleProgress)
      .where(and(eq(moduleProgress.enrollmentId, id), eq(moduleProgress.moduleId, moduleId)));
    return getOnlyRow(await recalculateProgress(transaction, courseId, eq(enrollments.id, id)));
  });
}
