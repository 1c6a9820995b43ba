import { expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestCourse,
  createTestEnrollment,
  createTestMaterial,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { createTestProject, createTestWorkItem } from '../../../test/support/project-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';
import { materialImages } from '../../db/schema/courses.ts';
import { portfolios } from '../../db/schema/portfolios.ts';

const server = await startTestServer();
const { database } = server;

async function getStatus(client, file, variant = 'original') {
  return (await client.get(`/files/${file.key}`).query({ variant })).status;
}

async function getStatusByCaller(file, student, variant) {
  return {
    student: await getStatus(student.client, file, variant),
    otherStudent: await getStatus((await createTestStudent(server)).client, file, variant),
    staff: await getStatus((await createTestStaff(server)).client, file, variant),
    visitor: await getStatus(server.visitorClient, file, variant),
  };
}

async function createCourseWithPdf(file) {
  const { course, modules, student } = await createEnrolledCourse(server);
  await createTestMaterial(server, { module: modules[0], type: 'pdf', fileKey: file.key });
  return { course, student };
}

async function createWorkFile({ visibility, isInPortfolio }) {
  const student = await createTestStudent(server);
  const project = await createTestProject(server, { owner: student });
  const item = await createTestWorkItem(server, { project });
  const itemIds = isInPortfolio ? [item.id] : [];
  await student.client.patch('/portfolio').send({ visibility, itemIds }).expect(200);
  return { file: { key: item.fileKey }, student };
}

it('serves an unattached file only to its uploader', async () => {
  const student = await createTestStudent(server);
  const file = await createTestFile(server, { uploaderId: student.id });

  const statuses = await getStatusByCaller(file, student);

  expect(statuses).toEqual({ student: 200, otherStudent: 404, staff: 404, visitor: 401 });
});

it('serves a profile photo to its owner and to staff', async () => {
  const file = await createTestFile(server);
  const student = await createTestStudent(server, { photoKey: file.key });

  const statuses = await getStatusByCaller(file, student);

  expect(statuses).toEqual({ student: 200, otherStudent: 404, staff: 200, visitor: 401 });
});

it('serves a published cover to a visitor', async () => {
  const file = await createTestFile(server);
  await createTestCourse(server, { coverKey: file.key });

  expect(await getStatus(server.visitorClient, file)).toBe(200);
});

it('serves an unpublished cover to enrolled students and to staff', async () => {
  const file = await createTestFile(server);
  const { student } = await createEnrolledCourse(server, { coverKey: file.key, published: false });

  const statuses = await getStatusByCaller(file, student);

  expect(statuses).toEqual({ student: 200, otherStudent: 404, staff: 200, visitor: 401 });
});

it('serves a material to enrolled students and to staff', async () => {
  const file = await createTestFile(server);
  const { student } = await createCourseWithPdf(file);

  const statuses = await getStatusByCaller(file, student);

  expect(statuses).toEqual({ student: 200, otherStudent: 403, staff: 200, visitor: 401 });
});

it("serves a text material's image to enrolled students and to staff", async () => {
  const file = await createTestFile(server);
  const { modules, student } = await createEnrolledCourse(server);
  const material = await createTestMaterial(server, { module: modules[0] });
  await database.insert(materialImages).values({ materialId: material.id, fileKey: file.key });

  const statuses = await getStatusByCaller(file, student);

  expect(statuses).toEqual({ student: 200, otherStudent: 403, staff: 200, visitor: 401 });
});

it.each([
  [200, 'completed'],
  [403, 'applied'],
  [403, 'rejected'],
  [403, 'withdrawn'],
])('returns %i for a material when the enrollment is %s', async (expectedStatus, status) => {
  const file = await createTestFile(server);
  const { course } = await createCourseWithPdf(file);
  const student = await createTestStudent(server);
  await createTestEnrollment(server, { course, student, status });

  expect(await getStatus(student.client, file)).toBe(expectedStatus);
});

it('returns 403 for a material to a student of another course', async () => {
  const file = await createTestFile(server);
  await createCourseWithPdf(file);
  const { student } = await createCourseWithPdf(await createTestFile(server));

  expect(await getStatus(student.client, file)).toBe(403);
});

it('serves work in a shared portfolio to its owner and to staff', async () => {
  const { file, student } = await createWorkFile({ visibility: 'institute', isInPortfolio: true });

  const statuses = await getStatusByCaller(file, student);

  expect(statuses).toEqual({ student: 200, otherStudent: 404, staff: 200, visitor: 401 });
});

it.each([
  { visibility: 'private', isInPortfolio: true, variant: 'original' },
  { visibility: 'private', isInPortfolio: true, variant: 'thumbnail' },
  { visibility: 'institute', isInPortfolio: false, variant: 'original' },
])('serves work only to its owner with %j', async ({ variant, ...sharing }) => {
  const { file, student } = await createWorkFile(sharing);

  const statuses = await getStatusByCaller(file, student, variant);

  expect(statuses).toEqual({ student: 200, otherStudent: 404, staff: 404, visitor: 401 });
});

it('refuses a revalidation by staff after sharing is turned off', async () => {
  const { file } = await createWorkFile({ visibility: 'institute', isInPortfolio: true });
  const { client } = await createTestStaff(server);
  const { headers } = await client.get(`/files/${file.key}`);
  await database.update(portfolios).set({ visibility: 'private' });

  const response = await client.get(`/files/${file.key}`).set('If-None-Match', headers.etag);

  expect(response.status).toBe(404);
});
