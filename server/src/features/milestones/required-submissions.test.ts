import { expect, it } from 'vitest';
import {
  createReviewFixture,
  createSubmissionFixture,
} from '../../../test/support/submission-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer();

it('completes the milestone with the first submission', async () => {
  const { student, course, submission } = await createReviewFixture(server);

  for (const path of ['/dashboard', `/courses/${course.id}/content`]) {
    const { body } = await student.client.get(path);
    expect(body.milestones).toMatchObject([{ completedAt: submission.submittedAt }]);
  }
});

it('does not complete the milestone with its module', async () => {
  const { student, staff, modules, milestone } = await createSubmissionFixture(server);
  await staff.client.patch(`/milestones/${milestone.id}`).send({ moduleId: modules[0].id });

  await student.client.post(`/modules/${modules[0].id}/complete`).expect(200);

  const { body } = await student.client.get('/dashboard');
  expect(body.milestones).toMatchObject([{ moduleId: modules[0].id, completedAt: null }]);
});

it('refuses a manual completion', async () => {
  const { student, milestone } = await createSubmissionFixture(server);

  const { body } = await student.client.post(`/milestones/${milestone.id}/complete`);

  expect(body.code).toBe('milestone_requires_submission');
});

it('refuses to delete a milestone that has a submission', async () => {
  const { staff, milestone } = await createReviewFixture(server);

  const response = await staff.client.delete(`/milestones/${milestone.id}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'milestone_has_submissions' } });
});

it('refuses to clear requiresSubmission after a submission', async () => {
  const { staff, milestone } = await createReviewFixture(server);

  const { body } = await staff.client
    .patch(`/milestones/${milestone.id}`)
    .send({ requiresSubmission: false });

  expect(body.code).toBe('milestone_has_submissions');
});
