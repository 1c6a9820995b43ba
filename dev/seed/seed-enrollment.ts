import { readData } from '@/services/api-client';
import type { CourseDetail } from '@/services/generated/api';
import type { ApiUser } from '../api-user';
import type { EnrollmentSeed } from './seed-types';

interface EnrollmentContext {
  staff: ApiUser;
  student: ApiUser;
  courses: CourseDetail[];
}

export async function seedEnrollment(
  { staff, student, courses }: EnrollmentContext,
  {
    course: { title },
    decision = 'approve',
    rejectionMessage: message,
    completedModuleCount = 0,
    grades = [],
  }: EnrollmentSeed,
): Promise<void> {
  const course = courses.find((candidate) => candidate.title === title);
  if (!course) throw new Error(`courses has no course with title "${title}"`);

  const { id } = await readData(
    student.api.POST('/enrollments', { body: { courseId: course.id } }),
  );
  if (decision === 'pending') return;

  const params = { path: { id } };
  await staff.api.PATCH('/enrollments/{id}', { params, body: { action: decision, message } });
  for (const module of course.modules.slice(0, completedModuleCount))
    await student.api.POST('/modules/{id}/complete', { params: { path: { id: module.id } } });
  for (const { grade, earlierGrade, ...fields } of grades) {
    const body = { ...fields, grade: earlierGrade ?? grade };
    const record = await readData(staff.api.POST('/enrollments/{id}/grades', { params, body }));
    if (earlierGrade)
      await staff.api.PATCH('/grades/{id}', { params: { path: record }, body: { grade } });
  }
}
