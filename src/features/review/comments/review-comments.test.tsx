import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { createReviewFixture, fireImageGesture } from '@dev/testing/review-fixtures';
import { createTestComment } from '@dev/testing/submission-factories';
import { fillField, pressButtons } from '@dev/testing/user-actions';
import { sendPageChanges } from '@dev/testing/viewer-events';

let fixture;

beforeEach(() => {
  fixture = createReviewFixture();
});

const expectServerComments = (expectedComments) =>
  waitFor(() => expect(fixture.api.database.comments.listRows()).toMatchObject(expectedComments));

async function saveComment(body) {
  await fillField('Write a comment', body);
  await pressButtons('Save comment');
}

async function renderAnnotatedReview(submissionValues) {
  const submission = fixture.submitWork(submissionValues);
  const anchor = { itemId: submission.items[0].id, xFraction: 0.25, yFraction: 0 };
  const comment = createTestComment(fixture.api, { submission, author: fixture.staff, ...anchor });
  await fixture.renderReview(submission);
  return comment;
}

it('anchors a comment at the tapped point', async () => {
  const submission = fixture.submitWork();
  await fixture.renderReview(submission);

  await fireImageGesture('tap', [{ x: 100, y: 0 }]);
  await saveComment('Ease this seam.');

  await expectServerComments([{ itemId: submission.items[0].id, xFraction: 0.25, yFraction: 0 }]);
});

it('starts no comment for a tap on a marker', async () => {
  await renderAnnotatedReview();

  await pressButtons(/^Pin 1/);
  await fireImageGesture('tap', [{ x: 100, y: 0 }]);

  expect(screen.queryByLabelText('Write a comment')).not.toBeOnTheScreen();
});

const swipeLeft = (state) =>
  fireImageGesture('pan', [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state, translationX: -100 },
  ]);

it.each([
  ['END', 'Photo 2'],
  ['CANCELLED', 'Photo 1'],
])('shows, after a swipe with the state %s, %s', async (stateName, expectedLabel) => {
  await fixture.renderReview(fixture.submitWork({ items: [{}, {}] }));

  await swipeLeft(State[stateName]);

  expect(screen.getByRole('radio', { name: expectedLabel })).toBeChecked();
});

it('shows the item of a discarded comment when Undo restores it', async () => {
  await fixture.renderReview(fixture.submitWork({ items: [{}, {}] }));
  await fireImageGesture('tap', [{ x: 100, y: 0 }]);
  await fillField('Write a comment', 'Ease this seam.');
  await pressButtons('Cancel');
  await swipeLeft(State.END);

  fireEvent.press(await screen.findByText('Undo'));

  await screen.findByDisplayValue('Ease this seam.');
  expect(screen.getByRole('radio', { name: 'Photo 1' })).toBeChecked();
});

it('restores an unsaved comment and its marker after a restart', async () => {
  const submission = fixture.submitWork();
  const app = await fixture.renderReview(submission);
  await fireImageGesture('tap', [{ x: 100, y: 0 }]);
  await fillField('Write a comment', 'Ease this');

  await app.restartApp();
  await app.openScreen('Review', { submissionId: submission.id });

  expect(await screen.findByDisplayValue('Ease this')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pin 1, top left.')).toBeOnTheScreen();
});

it('anchors a comment at the visible page of a PDF', async () => {
  await fixture.renderReview(fixture.submitWork({ items: [{ kind: 'pdf' }] }));
  await sendPageChanges(2);

  await pressButtons('Comment on page 2');
  await saveComment('Add a grain line.');

  await expectServerComments([{ pageNumber: 2, body: 'Add a grain line.' }]);
});

it('keeps an oversized comment in the field, and states the limit', async () => {
  await fixture.renderReview(fixture.submitWork());
  await pressButtons('Add an overall comment');

  await saveComment('a'.repeat(5001));

  expect(await screen.findByText(/holds up to 5,000 characters/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(5001))).toBeOnTheScreen();
});

it('reuses a recent comment for the next student', async () => {
  fixture.submitWork();
  const { id } = fixture.submitWork({ fullName: 'Yuki Mori' });
  await fixture.renderGrid();
  await pressButtons('Review next', 'Add an overall comment');
  await saveComment('Level the hem.');

  await pressButtons('Next student');
  await screen.findByText('2 of 2 · not returned');
  await pressButtons('Add an overall comment', 'Reuse “Level the hem.”', 'Save comment');

  await expectServerComments([{}, { submissionId: id, body: 'Level the hem.' }]);
});

it('edits a comment without moving its marker', async () => {
  await renderAnnotatedReview();

  await pressButtons('Comment options', 'Edit comment');
  await saveComment('Take this seam in.');

  await expectServerComments([{ body: 'Take this seam in.', xFraction: 0.25 }]);
});

it('deletes a comment after a confirmation', async () => {
  await renderAnnotatedReview();

  await pressButtons('Comment options', 'Delete comment', 'Delete');

  await expectServerComments([]);
});

it('replies to the selected marker after the return', async () => {
  const { id } = await renderAnnotatedReview({ returnedAt: new Date().toISOString() });

  await pressButtons(/^Pin 1/, 'Reply');
  await fillField('Write a reply', 'On both sides.');
  await pressButtons('Send');

  await expectServerComments([{ id }, { parentId: id, itemId: null, body: 'On both sides.' }]);
});
