import { randomUUID } from 'node:crypto';
import { buildComment } from '@/queries/submissions/build-comment';
import { QUESTION_DEFAULTS } from '../fakes/api/resources/questions';
import {
  createTestCourse,
  createTestEnrollment,
  createTestStaff,
  createTestStudent,
} from './factories';
import { createTestApi } from './fakes';

/** A course with a PDF, a tutor and one student. */
export function createTestClass() {
  const api = createTestApi();
  const student = createTestStudent(api);
  const course = createTestCourse(api, {
    modules: [{ title: 'Bias', materials: [{ type: 'pdf', title: 'Bias handbook' }] }],
  });
  const enrollment = createTestEnrollment(api, { student, course });
  return { api, course, student, enrollment, staff: createTestStaff(api) };
}

export function createTestQuestion({ api, course, student, staff }, { reply, ...values } = {}) {
  const [material] = course.modules[0].materials;
  const question = api.database.questions.insertRow({
    ...QUESTION_DEFAULTS,
    courseId: course.id,
    materialId: material.id,
    materialTitle: material.title,
    pageNumber: 12,
    studentId: student.id,
    studentName: student.fullName,
    body: 'Is one night enough?',
    createdAt: new Date().toISOString(),
    ...values,
  });
  if (reply)
    api.database.comments.insertRow(
      buildComment(staff, { id: randomUUID(), questionId: question.id, body: reply }),
    );
  return question;
}

export function createTestAnnouncement({ api, course, staff }, values = {}) {
  return api.database.announcements.insertRow({
    courseId: course.id,
    courseTitle: course.title,
    authorName: staff.fullName,
    body: 'We meet in Studio 4A.',
    isCourseWide: true,
    version: 1,
    createdAt: new Date().toISOString(),
    recipientCount: 1,
    seenCount: 0,
    ...values,
  });
}
