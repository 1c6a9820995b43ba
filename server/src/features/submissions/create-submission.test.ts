import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { createTestProject, createTestWorkItem } from '../../../test/support/project-factories.ts';
import {
  createReviewFixture,
  createSubmissionFixture,
} from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer();

it('stores the items in order, with their ids, captions and the note', async () => {
  const { student, file, submitWork } = await createSubmissionFixture(server);
  const pdf = await createTestFile(server, { uploaderId: student.id, mime: 'application/pdf' });
  const items = [
    { id: randomUUID(), fileKey: pdf.key, caption: 'Pattern' },
    { id: randomUUID(), fileKey: file.key, caption: null },
  ];

  const { body } = await submitWork({ items, note: ' The hem dropped. ' }).expect(201);

  expect(body).toMatchObject({ version: 1, note: 'The hem dropped.', grade: null, items });
});

it('creates one version for concurrent repeats of a request', async () => {
  const { submitWork } = await createSubmissionFixture(server);
  const id = randomUUID();

  const responses = await Promise.all([submitWork({ id }), submitWork({ id })]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect(responses[0].body).toEqual(responses[1].body);
});

it('accepts 20 of 21 concurrent versions, each with its own number', async () => {
  const { submitWork } = await createSubmissionFixture(server);

  const responses = await Promise.all(Array.from({ length: 21 }, () => submitWork()));

  const expectedVersions = Array.from({ length: 20 }, (_, index) => index + 1);
  expect(new Set(responses.map(({ body }) => body.version ?? body.code))).toEqual(
    new Set([...expectedVersions, 'version_limit_reached']),
  );
});

it('keeps the file of an item whose project is deleted', async () => {
  const { student, staff, file, submitWork } = await createSubmissionFixture(server);
  const project = await createTestProject(server, { owner: student });
  await createTestWorkItem(server, { project, fileKey: file.key });
  await submitWork().expect(201);

  await student.client.delete(`/projects/${project.id}`).expect(204);
  await server.runPendingJobs();

  expect((await staff.client.get(`/files/${file.key}`)).status).toBe(200);
});

it('does not count a file that only a submission holds as used storage', async () => {
  const { student } = await createReviewFixture(server);

  const { body } = await student.client.get('/me/storage').expect(200);

  expect(body.usedBytes).toBe(0);
});

it("refuses another student's file and stores nothing", async () => {
  const { student, file, submitWork } = await createSubmissionFixture(server);
  const { file: otherFile } = await createReviewFixture(server);

  const response = await submitWork({ items: [{ fileKey: file.key }, { fileKey: otherFile.key }] });

  expect(response).toMatchObject({ status: 404, body: { code: 'file_not_found' } });
  expect((await student.client.get('/submissions')).body.items).toEqual([]);
});

it('refuses a withdrawn student, who keeps the file', async () => {
  const { student, enrollment, file, submitWork } = await createSubmissionFixture(server);
  await student.client.patch(`/enrollments/${enrollment.id}`).send({ action: 'withdraw' });

  expect(await submitWork()).toMatchObject({ status: 403, body: { code: 'not_enrolled' } });
  expect((await student.client.get(`/files/${file.key}`)).status).toBe(200);
});

it('refuses a milestone that requires no submission', async () => {
  const { staff, milestone, submitWork } = await createSubmissionFixture(server);
  await staff.client.patch(`/milestones/${milestone.id}`).send({ requiresSubmission: false });

  expect((await submitWork()).body.code).toBe('submission_not_required');
});

it.each([
  [0, 'too_small'],
  [21, 'too_big'],
])('refuses %i items', async (itemCount, expectedCode) => {
  const { file, submitWork } = await createSubmissionFixture(server);

  const { body } = await submitWork({ items: Array(itemCount).fill({ fileKey: file.key }) });

  expect(body.fieldErrors).toEqual({ items: expectedCode });
});

it("refuses the id of another student's submission", async () => {
  const { submitWork } = await createSubmissionFixture(server);
  const { submission } = await createReviewFixture(server);

  expect((await submitWork({ id: submission.id })).body.code).toBe('id_taken');
});

it("refuses the id of an earlier version's item", async () => {
  const { submission, submitWork } = await createReviewFixture(server);

  expect((await submitWork({ items: submission.items })).body.code).toBe('id_taken');
});
