import { expect, it } from 'vitest';
import { createTestEnrollment } from '../../../test/support/course-factories.ts';
import { downloadExport } from '../../../test/support/download-export.ts';
import { createTestProject, createTestWorkItem } from '../../../test/support/project-factories.ts';
import { createReviewFixture } from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

async function writeReview({ staff, path }) {
  await staff.client.patch(path).send({ grade: 'D', isRevisionRequested: true }).expect(200);
  return (await staff.client.post(`${path}/comments`).send({ body: 'Recut it.' }).expect(201)).body;
}

it("changes none of the student's responses or ETags before the return", async () => {
  const fixture = await createReviewFixture(server);
  const { student, course, milestone, path } = fixture;
  const paths = [
    path,
    '/submissions',
    `/milestones/${milestone.id}/submissions`,
    '/dashboard',
    `/courses/${course.id}/content`,
  ];
  async function readResponses() {
    const responses = await Promise.all(paths.map((url) => student.client.get(url).expect(200)));
    return responses.map(({ text, headers }) => ({ text, etag: headers.etag }));
  }
  const expectedResponses = await readResponses();

  await writeReview(fixture);

  expect(await readResponses()).toEqual(expectedResponses);
});

it("does not change the student's export before the return", async () => {
  const fixture = await createReviewFixture(server);
  const readSubmissions = async () =>
    JSON.parse((await downloadExport(fixture.student))['data.json']).submissions;
  const [expectedSubmission] = await readSubmissions();

  await writeReview(fixture);

  expect(await readSubmissions()).toEqual([expectedSubmission]);
});

it('omits an unreturned review from the response to a repeated create', async () => {
  const fixture = await createReviewFixture(server);
  await writeReview(fixture);

  const { body } = await fixture.submitWork({ id: fixture.submission.id }).expect(200);

  expect(body).toEqual(fixture.submission);
});

it('refuses the status filter to a student', async () => {
  const { client } = await createTestStudent(server);

  expect((await client.get('/submissions?status=ready')).status).toBe(403);
});

it.each(['patch', 'delete'])(
  "answers a student's %s of a staff comment with 404, not a conflict",
  async (method) => {
    const fixture = await createReviewFixture(server);
    const comment = await writeReview(fixture);

    const response = await fixture.student.client[method](`/comments/${comment.id}`).send({
      body: 'Fine.',
      expectedValues: { body: '' },
    });

    expect(response.status).toBe(404);
    expect(response.text).not.toContain('Recut');
  },
);

it('shows the review to the student after the return', async () => {
  const fixture = await createReviewFixture(server);
  await writeReview(fixture);

  await fixture.staff.client.post(`${fixture.path}/return`);

  expect((await fixture.student.client.get('/submissions')).body.items).toMatchObject([
    {
      grade: 'D',
      reviewerName: 'Ines Duarte',
      comments: [{ body: 'Recut it.', authorName: 'Ines Duarte' }],
    },
  ]);
});

it('hides a returned submission and its file from a classmate', async () => {
  const { staff, course, milestone, enrollment, file, path } = await createReviewFixture(server);
  const classmate = await createTestStudent(server);
  await createTestEnrollment(server, { course, student: classmate });
  await staff.client.post(`${path}/return`);

  await classmate.client.get(path).expect(404);
  await classmate.client.get(`/files/${file.key}`).expect(404);
  await classmate.client.post(`${path}/comments`).send({ body: 'Nice' }).expect(404);
  const listPath = `/milestones/${milestone.id}/submissions?enrollmentId=${enrollment.id}`;
  expect((await classmate.client.get(listPath)).body.items).toEqual([]);
});

it('shows staff neither the project nor its other files', async () => {
  const { student, staff, file, path } = await createReviewFixture(server);
  const project = await createTestProject(server, { owner: student });
  await createTestWorkItem(server, { project, fileKey: file.key });
  const privateItem = await createTestWorkItem(server, { project });

  const { text } = await staff.client.get(path).expect(200);

  expect(text).not.toContain(project.id);
  expect(text).not.toContain(project.title);
  await staff.client.get(`/files/${privateItem.fileKey}`).expect(404);
});

it("deletes a reviewed submission and its file with the student's account", async () => {
  const fixture = await createReviewFixture(server);
  const { student, staff, file, path } = fixture;
  await writeReview(fixture);
  await staff.client.post(`${path}/return`);

  await student.client.delete('/me').send({ confirmation: 'DELETE' }).expect(204);

  expect((await staff.client.get(path)).status).toBe(404);
  expect((await staff.client.get(`/files/${file.key}`)).status).toBe(404);
});

it('keeps a review without the name of a deleted staff account', async () => {
  const fixture = await createReviewFixture(server);
  const { student, staff, path } = fixture;
  await writeReview(fixture);
  await staff.client.post(`${path}/return`);

  await staff.client.delete('/me').send({ confirmation: 'DELETE' }).expect(204);

  expect((await student.client.get(path)).body).toMatchObject({
    grade: 'D',
    reviewerName: null,
    comments: [{ body: 'Recut it.', authorName: null, authorRole: 'staff' }],
  });
});
