import { expect, it } from 'vitest';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { createSubmissionFixture } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

async function createInstructions(fileValues) {
  const fixture = await createSubmissionFixture(server);
  const { staff, milestone } = fixture;
  const { key } = await createTestFile(server, { uploaderId: staff.id, ...fileValues });
  const path = `/milestones/${milestone.id}`;
  const instructions = `![Grain](/files/${key})`;
  const response = await staff.client.patch(path).send({ instructions });
  return { ...fixture, path, instructions, response, imageKey: key };
}

it("shows an image to the course's students only", async () => {
  const { student, imageKey } = await createInstructions();
  const otherStudent = await createTestStudent(server);

  expect((await student.client.get(`/files/${imageKey}`)).status).toBe(200);
  expect((await otherStudent.client.get(`/files/${imageKey}`)).status).toBe(403);
});

it('refuses a file that is not an image', async () => {
  const { response } = await createInstructions({ mime: 'application/pdf' });

  expect(response.body.fieldErrors).toEqual({ instructions: 'file_type_unsupported' });
});

it("keeps an image through a colleague's edit", async () => {
  const { path, instructions, imageKey } = await createInstructions();
  const { client } = await createTestStaff(server);

  const { body } = await client.patch(path).send({ instructions: `${instructions}\n\nPress it.` });

  expect(body.images).toMatchObject([{ fileKey: imageKey }]);
});

it.each([
  ['instructions', ({ staff, path }) => staff.client.patch(path).send({ instructions: '' })],
  ['milestone', ({ staff, path }) => staff.client.delete(path)],
])('deletes an image with its %s', async (_description, sendRequest) => {
  const fixture = await createInstructions();

  await sendRequest(fixture);

  expect((await fixture.staff.client.get(`/files/${fixture.imageKey}`)).status).toBe(404);
});

it('copies instructions, images and the due time to a duplicate of the course', async () => {
  const { staff, course, instructions, imageKey } = await createInstructions();

  const { body: copy } = await staff.client
    .post(`/courses/${course.id}/duplicate`)
    .send({ intakeDate: '2027-09-06' });

  expect((await staff.client.get(`/courses/${copy.id}/outline`)).body.milestones).toMatchObject([
    { instructions, images: [{ fileKey: imageKey }], deadline: '2027-09-19T11:30:59.999Z' },
  ]);
});
