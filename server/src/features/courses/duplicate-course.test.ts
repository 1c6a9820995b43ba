import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestCourse,
  createTestMaterial,
  createTestMilestone,
  createTestModule,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();
let staff;

beforeEach(async () => {
  staff = await createTestStaff(server);
});

function duplicateCourse(course, values = {}) {
  return staff.client
    .post(`/courses/${course.id}/duplicate`)
    .send({ intakeDate: '2027-09-06', ...values });
}

async function getCopiedContent(course) {
  const { body: copy } = await duplicateCourse(course);
  return (await staff.client.get(`/courses/${copy.id}/content`)).body;
}

it('creates an unpublished copy without students', async () => {
  const { course } = await createEnrolledCourse(server);

  const response = await duplicateCourse(course);

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    title: 'Pattern Cutting',
    intakeDate: '2027-09-06',
    published: false,
    seatsTaken: 0,
    seatsLeft: 20,
    moduleCount: 2,
    createdBy: staff.id,
  });
});

it('finds a copy by its new title', async () => {
  await duplicateCourse(await createTestCourse(server), { title: 'Autumn Cutting' });

  const response = await staff.client.get('/courses?visibility=all&q=autumn');

  expect(response.body.items).toMatchObject([{ title: 'Autumn Cutting' }]);
});

it('copies modules and materials in order', async () => {
  const { course, modules } = await createEnrolledCourse(server);
  await createTestMaterial(server, { module: modules[1], title: 'Darts' });
  await createTestMaterial(server, { module: modules[1], title: 'Seams' });

  const content = await getCopiedContent(course);

  expect(content.modules).toMatchObject([
    { title: 'Module 1', materials: [] },
    { title: 'Module 2', materials: [{ title: 'Darts' }, { title: 'Seams' }] },
  ]);
});

it("links milestones to the copy's modules and intake date", async () => {
  const { course, modules } = await createEnrolledCourse(server);
  await createTestMilestone(server, { course, dueWeek: 1, moduleId: modules[1].id });
  await createTestMilestone(server, { course, dueWeek: 2 });

  const content = await getCopiedContent(course);

  expect(content.milestones).toMatchObject([
    { dueDate: '2027-09-12', moduleId: content.modules[1].id },
    { dueDate: '2027-09-19', moduleId: null },
  ]);
});

it("keeps the copy's cover, files and images after the source is deleted", async () => {
  const cover = await createTestFile(server, { purpose: 'cover' });
  const pdf = await createTestFile(server, { purpose: 'material', mime: 'application/pdf' });
  const image = await createTestFile(server, { purpose: 'material', uploaderId: staff.id });
  const course = await createTestCourse(server, { coverKey: cover.key });
  const module = await createTestModule(server, { course });
  await createTestMaterial(server, { module, type: 'pdf', fileKey: pdf.key });
  await staff.client
    .post(`/modules/${module.id}/materials`)
    .send({ type: 'text', title: 'Grain', body: `![Grain](/files/${image.key})` })
    .expect(201);
  await duplicateCourse(course);

  await staff.client.delete(`/courses/${course.id}`).expect(204);

  const responses = await Promise.all(
    [cover, pdf, image].map(({ key }) => staff.client.get(`/files/${key}`)),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

it('returns the existing copy for a repeated id', async () => {
  const { course } = await createEnrolledCourse(server);
  const id = randomUUID();
  await duplicateCourse(course, { id });

  const response = await duplicateCourse(course, { id });

  expect(response.status).toBe(200);
  expect(response.body).toMatchObject({ id, moduleCount: 2 });
});

it('returns 404 for an unknown course', async () => {
  const response = await duplicateCourse({ id: randomUUID() });

  expect(response.status).toBe(404);
});
