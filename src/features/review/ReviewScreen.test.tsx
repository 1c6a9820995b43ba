import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createReviewFixture } from '@dev/testing/review-fixtures';
import { createTestComment } from '@dev/testing/submission-factories';
import { pressButtons } from '@dev/testing/user-actions';

let fixture;

beforeEach(() => {
  fixture = createReviewFixture();
});

const expectServerReview = (expectedValues) =>
  waitFor(() =>
    expect(fixture.api.database.submissions.listRows()).toMatchObject([expectedValues]),
  );

it('cannot return an empty review', async () => {
  await fixture.renderReview(fixture.submitWork());

  expect(await screen.findByRole('button', { name: 'Return' })).toBeDisabled();
});

it('preselects no grade', async () => {
  await fixture.renderReview(fixture.submitWork());
  await screen.findByRole('radio', { name: 'A' });

  expect(screen.queryByRole('radio', { name: /^[A-F]$/, checked: true })).not.toBeOnTheScreen();
});

it('returns a request for another version without a grade', async () => {
  await fixture.renderReview(fixture.submitWork());

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Ask for another version' }));
  await screen.findByRole('checkbox', { checked: true });
  await pressButtons('Return');

  await expectServerReview({
    grade: null,
    isRevisionRequested: true,
    returnedAt: expect.any(String),
  });
});

it('removes a grade that is not returned', async () => {
  await fixture.renderReview(fixture.submitWork({ grade: 'Pass' }));

  await pressButtons('More grades · Pass', 'Remove grade');

  await expectServerReview({ grade: null });
});

it("reports a conflict with another tutor's grade", async () => {
  const submission = fixture.submitWork();
  await fixture.renderReview(submission);
  const gradeOption = await screen.findByRole('radio', { name: 'B' });
  fixture.api.database.submissions.updateRow(submission.id, { grade: 'A' });

  fireEvent.press(gradeOption);

  expect(await screen.findByText('This review changed while you edited it')).toBeOnTheScreen();
});

it('shows the feedback on the previous version in the comparison', async () => {
  const { api, staff: author, enrollStudent, submitWork } = fixture;
  const student = enrollStudent('Asha Verma');
  createTestComment(api, { submission: submitWork({ student }), author, body: 'Recut the back.' });
  await fixture.renderReview(submitWork({ student }));

  await pressButtons('Compare versions');

  expect(await screen.findByText('Recut the back.')).toBeOnTheScreen();
});

it('links an older version to the latest', async () => {
  const student = fixture.enrollStudent('Asha Verma');
  const firstVersion = fixture.submitWork({ student });
  fixture.submitWork({ student, note: 'I recut the back.' });
  await fixture.renderReview(firstVersion);

  await pressButtons(/^Version 2 has been handed in/);

  expect(await screen.findByText('I recut the back.')).toBeOnTheScreen();
});

it('opens at the reply that the route names, with the item of its thread', async () => {
  const { api, staff, enrollStudent, submitWork } = fixture;
  const student = enrollStudent('Asha Verma');
  const submission = submitWork({ student, items: [{}, {}], returnedAt: new Date().toISOString() });
  const addComment = (values) => createTestComment(api, { submission, ...values });
  const root = addComment({ author: staff, itemId: submission.items[1].id });
  const reply = addComment({ author: student, parentId: root.id, body: 'On both sides?' });

  await fixture.renderReview(submission, { commentId: reply.id });

  expect(await screen.findByText('On both sides?')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Photo 2/ })).toBeChecked();
});
