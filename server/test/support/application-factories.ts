import { createTestCourse, createTestEnrollment } from './course-factories.ts';
import { createTestStudent } from './user-factories.ts';

/** Inserts a new student's application, by default to a new course. */
export async function createTestApplication(server, course) {
  course ??= await createTestCourse(server);
  const student = await createTestStudent(server);
  const enrollment = await createTestEnrollment(server, { course, student, status: 'applied' });
  return { course, student, enrollment };
}

export function approveApplication(instance, staff, { id }) {
  return instance.createClient(staff).patch(`/enrollments/${id}`).send({ action: 'approve' });
}
