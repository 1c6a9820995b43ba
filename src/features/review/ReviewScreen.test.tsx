import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createTestGrade } from '@dev/testing/factories';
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

describe("after a colleague's later grade,", () => {
  let app;

  beforeEach(async () => {
    const submission = fixture.submitWork({ grade: 'B' });
    app = await fixture.renderReview(submission);
    await screen.findByRole('radio', { name: 'B', checked: true });
    fixture.api.database.submissions.updateRow(submission.id, { grade: 'A' });
  });

  it.each([
    ['Use mine', 'B'],
    ['Keep saved', 'A'],
  ])('a return asks, and "%s" returns the grade %s', async (choice, expectedGrade) => {
    await pressButtons('Return', choice);

    await expectServerReview({ grade: expectedGrade, returnedAt: expect.any(String) });
  });

  it('a grade and a return that were queued together ask once', async () => {
    await act(async () => app.device.setNetwork('offline'));
    fireEvent.press(screen.getByRole('radio', { name: 'C' }));
    await screen.findByRole('radio', { name: 'C', checked: true });
    await pressButtons('Return');
    await screen.findByText('Asha Verma gets this when you connect');
    await act(async () => app.device.setNetwork('wifi'));

    await pressButtons('Keep saved');

    await expectServerReview({ grade: 'A', returnedAt: expect.any(String) });
  });
});

describe('offline, a returned grade', () => {
  let app;
  let submission;

  beforeEach(async () => {
    const { api, milestone, enrollStudent, submitWork } = fixture;
    const student = enrollStudent('Asha Verma');
    const enrollment = api.database.enrollments.findRow({ studentId: student.id });
    const { id: academicRecordId } = createTestGrade(api, {
      enrollment,
      milestoneId: milestone.id,
      label: 'Toile',
      grade: 'D',
    });
    const returnedAt = new Date().toISOString();
    submission = submitWork({ student, grade: 'D', academicRecordId, returnedAt });
    app = await fixture.renderReview(submission);
    await screen.findByRole('radio', { name: 'D', checked: true });
    const { courseId, enrollmentId } = submission;
    await app.openScreen('GradeEntry', { courseId, enrollmentId, searchText: '' });
    await screen.findByRole('button', { name: 'Correct Toile' });
    await act(async () => app.device.setNetwork('offline'));
  });

  it('follows a correction in grade entry', async () => {
    await pressButtons('Correct Toile');
    const sheet = within(await screen.findByLabelText('Correct grade'));
    fireEvent.press(sheet.getByRole('radio', { name: 'B' }));

    await pressButtons('Save correction', 'Back');

    await screen.findByRole('checkbox', { name: 'Ask for another version' });
    expect(await screen.findByRole('radio', { name: 'B', checked: true })).toBeOnTheScreen();
  });

  it('reaches grade entry after a change in the review', async () => {
    await app.openScreen('Review', { submissionId: submission.id });
    fireEvent.press(await screen.findByRole('radio', { name: 'B' }));
    await screen.findByRole('radio', { name: 'B', checked: true });

    await pressButtons('Back', 'Correct Toile');

    const sheet = within(await screen.findByLabelText('Correct grade'));
    expect(sheet.getByRole('radio', { name: 'B' })).toBeChecked();
  });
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
