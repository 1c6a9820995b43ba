import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestMaterial,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

let course, material, staff, student;

async function createPdfKey() {
  const values = { uploaderId: staff.id, purpose: 'material', mime: 'application/pdf' };
  return (await createTestFile(server, values)).key;
}

function finishMaterial(source, viewedAt = '2025-03-05T10:00:00.000Z') {
  const body = { position: 117, isFinished: true, viewedAt, source };
  return student.client.put(`/materials/${material.id}/position`).send(body);
}

function updateMaterial(changes) {
  return staff.client.patch(`/materials/${material.id}`).send(changes).expect(200);
}

async function listPositions() {
  return (await student.client.get(`/courses/${course.id}/content`)).body.positions;
}

beforeEach(async () => {
  const enrolled = await createEnrolledCourse(server);
  ({ course, student } = enrolled);
  staff = await createTestStaff(server);
  const values = { module: enrolled.modules[0], type: 'pdf', fileKey: await createPdfKey() };
  material = await createTestMaterial(server, values);
  await finishMaterial(material.fileKey);
});

it("deletes a material's positions when its file is replaced", async () => {
  await updateMaterial({ fileKey: await createPdfKey() });

  expect(await listPositions()).toEqual([]);
});

it("keeps a material's positions when its title changes", async () => {
  await updateMaterial({ title: 'Handbook', fileKey: material.fileKey });

  expect(await listPositions()).toMatchObject([{ position: 117, isFinished: true }]);
});

it('returns 404 for a position in the replaced file, and saves nothing', async () => {
  await updateMaterial({ fileKey: await createPdfKey() });

  const response = await finishMaterial(material.fileKey);

  expect(response.status).toBe(404);
  expect(await listPositions()).toEqual([]);
});

it.each([
  ['before', '2025-03-05T10:00:00.000Z', 404],
  ['after', '2099-01-01T00:00:00.000Z', 200],
])(
  'answers a position without a source, viewed %s the replacement at %s, with %i',
  async (_case, viewedAt, expectedStatus) => {
    await updateMaterial({ fileKey: await createPdfKey() });

    const response = await finishMaterial(undefined, viewedAt);

    expect(response.status).toBe(expectedStatus);
  },
);

it('saves a position in the new file from a phone whose clock is slow', async () => {
  const fileKey = await createPdfKey();
  await updateMaterial({ fileKey });

  const response = await finishMaterial(fileKey, '2025-03-05T10:00:00.000Z');

  expect(response.status).toBe(200);
});
