import { expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestEnrollment,
  createTestMaterial,
  createTestMilestone,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { milestoneProgress, moduleProgress } from '../../db/schema/enrollments.ts';

const server = await startTestServer();

const completedAt = new Date('2027-03-09T10:30:00.120Z');

it('returns the materials of each module in order', async () => {
  const { course, modules, student } = await createEnrolledCourse(server);
  await createTestMaterial(server, { module: modules[0], order: 1, title: 'Seams' });
  await createTestMaterial(server, { module: modules[0], order: 0, title: 'Darts' });

  const response = await student.client.get(`/courses/${course.id}/content`);

  expect(response.body.modules).toMatchObject([
    { materials: [{ title: 'Darts' }, { title: 'Seams' }] },
    { materials: [] },
  ]);
});

it('returns file properties only for a material with a file', async () => {
  const { course, modules, student } = await createEnrolledCourse(server);
  const { key } = await createTestFile(server, { mime: 'application/pdf', pageCount: 117 });
  await createTestMaterial(server, { module: modules[0], type: 'pdf', fileKey: key });
  await createTestMaterial(server, { module: modules[0] });

  const response = await student.client.get(`/courses/${course.id}/content`);

  expect(response.body.modules[0].materials).toMatchObject([
    { type: 'pdf', sizeBytes: 10, md5: '781e5e245d69b566979b86e28d23f2c7', pageCount: 117 },
    { type: 'text', body: 'Measure over close-fitting clothes.', sizeBytes: null, images: [] },
  ]);
});

it('takes the completion of a milestone from its module, or from its own progress', async () => {
  const { course, modules, student, enrollment } = await createEnrolledCourse(server);
  await createTestMilestone(server, { course, dueWeek: 3, moduleId: modules[1].id });
  await createTestMilestone(server, { course, dueWeek: 1, moduleId: modules[0].id });
  const { id: milestoneId } = await createTestMilestone(server, { course, dueWeek: 2 });
  const completion = { enrollmentId: enrollment.id, completedAt };
  await server.database.insert(moduleProgress).values({ ...completion, moduleId: modules[0].id });
  await server.database.insert(milestoneProgress).values({ ...completion, milestoneId });

  const response = await student.client.get(`/courses/${course.id}/content`);

  expect(response.body.milestones).toMatchObject([
    { dueDate: '2027-03-07', completedAt: '2027-03-09T10:30:00.120Z' },
    { dueDate: '2027-03-14', completedAt: '2027-03-09T10:30:00.120Z' },
    { dueDate: '2027-03-21', completedAt: null },
  ]);
});

it("does not show another student's completions", async () => {
  const { course, modules, student: classmate } = await createEnrolledCourse(server);
  const student = await createTestStudent(server);
  await createTestEnrollment(server, { course, student });
  await classmate.client.post(`/modules/${modules[0].id}/complete`);
  await student.client.post(`/modules/${modules[1].id}/complete`);

  const response = await student.client.get(`/courses/${course.id}/content`);

  expect(response.body).toMatchObject({
    enrollment: { studentId: student.id, progressPct: 50 },
    modules: [{ completedAt: null }, { completedAt: expect.any(String) }],
  });
});

it('opens an unpublished course for staff, without an enrollment', async () => {
  const { course } = await createEnrolledCourse(server, { published: false });
  const staff = await createTestStaff(server);

  const response = await staff.client.get(`/courses/${course.id}/content`);

  expect(response.body).toMatchObject({ course: { moduleCount: 2 }, enrollment: null });
});

it.each([
  ['active', 200],
  ['completed', 200],
  ['applied', 403],
  ['rejected', 403],
  ['withdrawn', 403],
])('for enrollment status %s, returns %i', async (status, expectedStatus) => {
  const { course } = await createEnrolledCourse(server);
  const student = await createTestStudent(server);
  await createTestEnrollment(server, { course, student, status });

  const response = await student.client.get(`/courses/${course.id}/content`);

  expect(response.status).toBe(expectedStatus);
});

it.each([
  [true, 'not_enrolled'],
  [false, 'not_found'],
])('without an enrollment and with published %s, returns %s', async (published, expectedCode) => {
  const { course } = await createEnrolledCourse(server, { published });
  const student = await createTestStudent(server);

  const response = await student.client.get(`/courses/${course.id}/content`);

  expect(response.body.code).toBe(expectedCode);
});
