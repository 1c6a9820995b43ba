import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { KeyboardSpacer } from '@/components/layout/KeyboardSpacer';
import { registerCleanup } from '@dev/testing/cleanup';
import { createTestStaff } from '@dev/testing/factories';
import { mockOpenKeyboard } from '@dev/testing/keyboard';
import { createTestNotification } from '@dev/testing/notification-factories';
import { renderApp } from '@dev/testing/render-app';
import { createTestComment, createTestSubmission } from '@dev/testing/submission-factories';
import { createSubmittingStudent } from '@dev/testing/submitting-student';
import { fillField, pressButtons } from '@dev/testing/user-actions';

let api, user, milestone, submission, addComment, markerComment;

beforeEach(() => {
  ({ api, user, milestone } = createSubmittingStudent());
  submission = createTestSubmission(api, {
    milestone,
    student: user,
    items: [
      { caption: 'Front view' },
      { caption: 'Side view' },
      { caption: 'Pattern', kind: 'pdf' },
    ],
    grade: 'B',
    reviewerName: 'Ines Duarte',
    returnedAt: new Date().toISOString(),
  });
  const author = createTestStaff(api);
  addComment = (values) => createTestComment(api, { submission, author, ...values });
  addComment({ body: 'Much closer.' });
  markerComment = addComment({ itemId: submission.items[1].id, xFraction: 0.1, yFraction: 0.1 });
});

async function renderFeedback(params = {}) {
  const route = { name: 'Feedback', params: { submissionId: submission.id, ...params } };
  const app = await renderApp({ api, user, route });
  await screen.findByText('Much closer.');
  return app;
}

it('shows the grade with its author', async () => {
  await renderFeedback();

  expect(screen.getByLabelText('Grade: B')).toBeOnTheScreen();
  expect(screen.getByText('Graded by Ines Duarte · Version 1')).toBeOnTheScreen();
});

it('ends the comments above the keyboard', async () => {
  mockOpenKeyboard(300);

  await renderFeedback();

  // The reply bar already ends above the inset of 34.
  expect(screen.UNSAFE_getByType(KeyboardSpacer).findByType('View')).toHaveStyle({ height: 266 });
});

it('leaves a drag on the image to the list on a short screen', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, height: 568 } });
  registerCleanup(() => act(async () => Dimensions.set({ window })));

  await renderFeedback();

  expect(screen.UNSAFE_getByType(ResumableZoom).props.panEnabled).toBe(false);
});

it('shows the marker of a pressed comment', async () => {
  await renderFeedback();

  await pressButtons('1 · Side view');

  expect(screen.getByLabelText(/^Pin 1, top left/)).toBeOnTheScreen();
});

it('selects the comment of a pressed marker', async () => {
  await renderFeedback();
  fireEvent.press(screen.getByRole('radio', { name: 'Side view · 1 comment' }));

  await pressButtons(/^Pin 1/);

  expect(screen.getByRole('button', { name: '1 · Side view' })).toBeExpanded();
});

it('replies to the comment that the route names', async () => {
  await renderFeedback({ commentId: markerComment.id });

  await fillField('Reply to comment 1', 'On both sides?');
  await pressButtons('Send');

  await waitFor(() =>
    expect(api.database.comments.listRows({ authorId: user.id })).toMatchObject([
      { body: 'On both sides?', parentId: markerComment.id },
    ]),
  );
});

it('names the new target of a typed reply whose comment is deselected', async () => {
  await renderFeedback({ commentId: markerComment.id });
  await fillField('Reply to comment 1', 'On both sides?');

  await pressButtons('1 · Side view');

  expect(screen.getByText('Reply to the overall comment')).toBeOnTheScreen();
});

it('opens a PDF at the page of a comment', async () => {
  const { id } = addComment({ itemId: submission.items[2].id, pageNumber: 3 });
  const { getCurrentRoute } = await renderFeedback({ commentId: id });

  await pressButtons('Open page 3');

  expect(getCurrentRoute()).toMatchObject({ name: 'WorkPdf', params: { startPageNumber: 3 } });
});

it('compares two versions side by side', async () => {
  createTestSubmission(api, { milestone, student: user, items: [{ caption: 'New front' }] });
  await renderFeedback();

  fireEvent.press(screen.getByRole('tab', { name: 'Compare' }));

  expect(screen.getByLabelText('Version 1 · Front view')).toBeOnTheScreen();
  expect(screen.getByLabelText('Version 2 · New front')).toBeOnTheScreen();
});

describe('on Home', () => {
  beforeEach(() => {
    const [course] = api.database.courses.listRows();
    createTestNotification(api, { user, course, type: 'feedback', subjectId: submission.id });
  });

  it('opens after an offline restart', async () => {
    const { device, restartApp } = await renderApp({ api, user });
    const lastFileRoute = `GET /files/${submission.items[2].fileKey}`;
    await waitFor(() => expect(api.listRequests(lastFileRoute)).not.toEqual([]));
    await act(async () => device.setNetwork('offline'));
    await restartApp();

    await pressButtons(/New feedback/);

    expect(await screen.findByText('Much closer.')).toBeOnTheScreen();
  });

  it('is no longer new once it has been read', async () => {
    await renderFeedback();

    await pressButtons('Back');

    await screen.findByText('My courses');
    expect(screen.queryByText('New feedback')).toBeNull();
  });
});
