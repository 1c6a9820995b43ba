import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import {
  createTestCourse,
  createTestEnrollment,
  createTestMilestone,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { openTestSession } from '@dev/testing/open-test-session';
import { createTestComment, createTestSubmission } from '@dev/testing/submission-factories';
import { buildComment } from './build-comment';
import { createComment, deleteComment, updateComment } from './comments.mutations';
import { getSubmissionReference } from './submission-reference';
import { getVersionsOptions, saveMilestoneSubmissions } from './submissions';

/** Opens a staff session that has saved a milestone with one submission. */
async function openReviewSession() {
  const api = createTestApi();
  const staff = createTestStaff(api);
  const student = createTestStudent(api);
  const course = createTestCourse(api);
  createTestEnrollment(api, { student, course });
  const milestone = createTestMilestone(api, { course, requiresSubmission: true });
  const submission = createTestSubmission(api, { milestone, student });
  const comment = createTestComment(api, { submission, author: staff });
  const session = await openTestSession({ api, user: staff });
  await saveMilestoneSubmissions(session, milestone.id);
  return { api, staff, submission, comment, session };
}

async function readSavedVersions(session, submission) {
  const { queryKey } = getVersionsOptions(session, submission);
  await session.cache.restoreQueries(queryKey);
  return session.cache.queryClient.getQueryData(queryKey);
}

it("restores a milestone's saved submissions after a restart", async () => {
  const { api, submission, comment, session } = await openReviewSession();
  await session.close();

  const nextSession = await openTestSession({ api, device: session.device });

  expect(await readSavedVersions(nextSession, submission)).toEqual([
    { ...submission, comments: [comment] },
  ]);
});

it('applies offline comment edits equally to the server and the cache', async () => {
  const { api, staff, submission, comment, session } = await openReviewSession();
  const { device, mutationQueue } = session;
  const edit = { submission: getSubmissionReference(submission) };
  const reply = buildComment(staff, { id: randomUUID(), parentId: comment.id, body: 'Left' });
  device.setNetwork('offline');
  await mutationQueue.enqueueMutation(createComment, { ...edit, comment: reply });
  await mutationQueue.enqueueMutation(updateComment, {
    ...edit,
    id: reply.id,
    editedAt: reply.createdAt,
    changes: { body: 'Both' },
    expectedValues: { body: 'Left' },
  });
  await mutationQueue.enqueueMutation(deleteComment, { ...edit, id: comment.id });

  device.setNetwork('wifi');
  await waitFor(() => expect(mutationQueue.listMutations()).toEqual([]));

  const comments = api.database.comments.listRows();
  expect(comments).toMatchObject([{ body: 'Both', parentId: null }]);
  expect(await readSavedVersions(session, submission)).toMatchObject([{ comments }]);
});
