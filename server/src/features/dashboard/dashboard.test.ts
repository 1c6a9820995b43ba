import { expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestCourse,
  createTestEnrollment,
  createTestGrade,
  createTestMaterial,
  createTestMilestone,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';
import { materialPositions } from '../../db/schema/study.ts';

const server = await startTestServer();

async function getDashboard(student) {
  const response = await student.client.get('/dashboard');
  return response.body;
}

function savePosition(student, material, viewedAt) {
  return server.database.insert(materialPositions).values({
    userId: student.id,
    materialId: material.id,
    position: 94,
    viewedAt: new Date(viewedAt),
  });
}

it("returns the student's profile", async () => {
  const student = await createTestStudent(server, { email: 'asha@example.com' });

  expect((await getDashboard(student)).profile).toEqual({
    id: student.id,
    email: 'asha@example.com',
    fullName: 'Asha Verma',
    phone: null,
    role: 'student',
    programmeInterest: 'fashion',
    photoKey: null,
    bio: null,
    isNotificationMailEnabled: true,
    createdAt: student.createdAt.toISOString(),
  });
});

it('returns no records of another student', async () => {
  const { course, enrollment } = await createEnrolledCourse(server);
  await createTestMilestone(server, { course });
  await createTestGrade(server, { enrollment });
  const student = await createTestStudent(server);

  expect(await getDashboard(student)).toEqual({
    profile: expect.objectContaining({ id: student.id }),
    enrollments: [],
    milestones: [],
    grades: [],
    lastMaterialPosition: null,
  });
});

it('returns an enrollment with its course and modules', async () => {
  const { course, modules, student, enrollment } = await createEnrolledCourse(server);
  await student.client.post(`/modules/${modules[0].id}/complete`);

  const { enrollments } = await getDashboard(student);

  expect(enrollments).toEqual([
    {
      id: enrollment.id,
      courseId: course.id,
      studentId: student.id,
      status: 'active',
      appliedAt: enrollment.appliedAt.toISOString(),
      decidedAt: null,
      withdrawnByStaffAt: null,
      rejectionMessage: null,
      progressPct: 50,
      course: {
        id: course.id,
        title: 'Pattern Cutting',
        discipline: 'fashion',
        level: 'foundation',
        coverKey: null,
        coverThumbhash: null,
        intakeDate: '2027-03-01',
        durationWeeks: 12,
      },
      modules: [
        { id: modules[0].id, title: 'Module 1', completedAt: expect.any(String) },
        { id: modules[1].id, title: 'Module 2', completedAt: null },
      ],
    },
  ]);
});

it.each(['applied', 'active', 'completed', 'rejected', 'withdrawn'])(
  'lists an enrollment with status %s',
  async (status) => {
    const student = await createTestStudent(server);
    await createTestEnrollment(server, { course: await createTestCourse(server), student, status });

    expect((await getDashboard(student)).enrollments).toMatchObject([{ status }]);
  },
);

it.each([
  ['active', 2],
  ['applied', 0],
  ['rejected', 0],
  ['withdrawn', 0],
])('for status %s in an unpublished course, returns %i modules', async (status, expectedCount) => {
  const { course } = await createEnrolledCourse(server, { published: false });
  const student = await createTestStudent(server);
  await createTestEnrollment(server, { course, student, status });

  expect((await getDashboard(student)).enrollments[0].modules).toHaveLength(expectedCount);
});

it('merges the milestones of active and completed enrollments by due date', async () => {
  const student = await createTestStudent(server);
  const dueWeeks = { active: 3, completed: 2, applied: 1, rejected: 1, withdrawn: 1 };
  for (const [status, dueWeek] of Object.entries(dueWeeks)) {
    const course = await createTestCourse(server);
    await createTestEnrollment(server, { course, student, status });
    await createTestMilestone(server, { course, dueWeek });
  }

  const { milestones } = await getDashboard(student);

  expect(milestones.map(({ dueDate }) => dueDate)).toEqual(['2027-03-14', '2027-03-21']);
});

it('lists grades newest first, with their course', async () => {
  const { course, enrollment, student } = await createEnrolledCourse(server);
  await createTestGrade(server, { enrollment, grade: 'C', recordedAt: new Date('2027-03-10') });
  await createTestGrade(server, { enrollment, grade: 'A', recordedAt: new Date('2027-04-10') });

  const { grades } = await getDashboard(student);

  expect(grades).toMatchObject([
    { grade: 'A', courseId: course.id, recordedAt: '2027-04-10T00:00:00.000Z' },
    { grade: 'C', courseId: course.id, recordedAt: '2027-03-10T00:00:00.000Z' },
  ]);
});

it('returns the most recently viewed position', async () => {
  const { course, modules, student } = await createEnrolledCourse(server);
  const [module] = modules;
  const { key } = await createTestFile(server, { mime: 'application/pdf', pageCount: 117 });
  const pdf = await createTestMaterial(server, { module, type: 'pdf', fileKey: key });
  await savePosition(student, pdf, '2027-03-05');
  await savePosition(student, await createTestMaterial(server, { module }), '2027-03-04');

  const { lastMaterialPosition } = await getDashboard(student);

  expect(lastMaterialPosition).toEqual({
    materialId: pdf.id,
    moduleId: module.id,
    courseId: course.id,
    title: 'Taking measurements',
    type: 'pdf',
    pageCount: 117,
    durationSeconds: null,
    position: 94,
    isFinished: false,
    viewedAt: '2027-03-05T00:00:00.000Z',
  });
});

it('skips a position in a course that the student withdrew from', async () => {
  const { modules, student } = await createEnrolledCourse(server);
  const withdrawn = await createEnrolledCourse(server);
  await createTestEnrollment(server, { course: withdrawn.course, student, status: 'withdrawn' });
  const material = await createTestMaterial(server, { module: modules[0] });
  const inaccessibleMaterial = await createTestMaterial(server, { module: withdrawn.modules[0] });
  await savePosition(student, material, '2027-03-04');
  await savePosition(student, inaccessibleMaterial, '2027-03-05');

  const { lastMaterialPosition } = await getDashboard(student);

  expect(lastMaterialPosition.materialId).toBe(material.id);
});
