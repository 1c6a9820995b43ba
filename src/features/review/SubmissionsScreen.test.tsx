import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { range } from 'es-toolkit/math/range';
import { createReviewFixture } from '@dev/testing/review-fixtures';
import { fillField, pressButtons } from '@dev/testing/user-actions';

let fixture;

beforeEach(() => {
  fixture = createReviewFixture();
});

const listReturnedGrades = () =>
  fixture.api.database.submissions
    .listRows()
    .filter(({ returnedAt }) => returnedAt)
    .map(({ grade }) => grade);

const chooseOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

it.each([
  [-2, -1, 'On time'],
  [-1, 30, /^Received \d+ \w+$/],
  [24, 25, '1 day late'],
])(
  'marks work submitted at %d h and received at %d h as %s',
  async (first, second, expectedText) => {
    const [submittedAt, receivedAt] = [first, second].map((hourCount) =>
      addHours(fixture.milestone.deadline, hourCount).toISOString(),
    );
    fixture.submitWork({ submittedAt, receivedAt });

    await fixture.renderGrid();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('lists a student without a submission under Not handed in', async () => {
  fixture.submitWork();
  fixture.enrollStudent('Yuki Mori');
  await fixture.renderGrid();

  await chooseOption('Not handed in 1');

  expect(await screen.findByText('Yuki Mori')).toBeOnTheScreen();
  expect(screen.queryByText('Asha Verma')).not.toBeOnTheScreen();
});

it('returns only the reviews that are ready', async () => {
  fixture.submitWork({ grade: 'A' });
  fixture.submitWork({ fullName: 'Yuki Mori' });
  await fixture.renderGrid();

  await pressButtons('Return 1', 'Return to 1 student');

  await waitFor(() => expect(listReturnedGrades()).toEqual(['A']));
});

it('counts a queued return on the Milestones tab', async () => {
  fixture.submitWork({ grade: 'A' });
  fixture.enrollStudent('Yuki Mori');
  const { device } = await fixture.renderMilestones();
  await pressButtons(/1 ready · 1 not handed in$/);
  await screen.findByText('Asha Verma');
  await act(async () => device.setNetwork('offline'));

  await pressButtons('Return 1', 'Return to 1 student', 'Back');

  expect(await screen.findByText('1 returned · 1 not handed in')).toBeOnTheScreen();
});

it('grades and returns 25 submissions in at most 55 taps', async () => {
  for (const index of range(25)) fixture.submitWork({ fullName: `Student ${index}` });
  await fixture.renderMilestones();
  let tapCount = 0;
  async function tapText(text) {
    fireEvent.press(await screen.findByText(text));
    tapCount += 1;
  }

  await tapText('25 to review');
  await tapText('Review next');
  for (const position of range(1, 26)) {
    await screen.findByText(`${position} of 25 · not returned`);
    await tapText('B');
    await tapText(position < 25 ? /^Next/ : 'Done');
  }
  await tapText('Return 25');
  await tapText('Return to 25 students');

  await waitFor(() => expect(listReturnedGrades()).toEqual(Array(25).fill('B')));
  expect(tapCount).toBeLessThanOrEqual(55);
}, 180_000);

describe('a download that starts on mobile data', () => {
  let app;
  let submission;

  beforeEach(async () => {
    submission = fixture.submitWork();
    app = await fixture.renderGrid();
    await act(async () => app.device.setNetwork('cellular'));
    await pressButtons('Download for offline review');
    await screen.findByText('Waiting for Wi-Fi');
  });

  it('runs on mobile data with consent', async () => {
    await pressButtons(/Use mobile data/);

    expect(await screen.findByText('It’s on this phone for review offline')).toBeOnTheScreen();
  });

  it('runs on Wi-Fi after a restart', async () => {
    const { courseId, milestoneId } = submission;
    await app.restartApp();
    await app.openScreen('Submissions', { courseId, milestoneId });
    await screen.findByText('Waiting for Wi-Fi');

    await act(async () => app.device.setNetwork('wifi'));

    expect(await screen.findByText('It’s on this phone for review offline')).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await pressButtons('Cancel download');

    expect(await screen.findByLabelText('Download for offline review')).toBeOnTheScreen();
    expect(screen.queryByText('Waiting for Wi-Fi')).not.toBeOnTheScreen();
  });
});

describe('after a download', () => {
  let app;

  beforeEach(async () => {
    const { courseId, milestoneId } = fixture.submitWork({ items: [{}, { kind: 'pdf' }] });
    app = await fixture.renderGrid();
    await pressButtons('Download for offline review');
    await screen.findByText('It’s on this phone for review offline');
    await act(async () => app.device.setNetwork('offline'));
    await app.restartApp();
    await app.openScreen('Submissions', { courseId, milestoneId });
    await pressButtons('Review next');
  });

  it('opens a PDF offline', async () => {
    await chooseOption('PDF 2');

    expect(await screen.findByTestId('pdf-host')).toBeOnTheScreen();
  });

  it('sends an offline review after a restart', async () => {
    await pressButtons('Add an overall comment');
    await fillField('Write a comment', 'Much closer.');
    await pressButtons('Save comment');
    await chooseOption('B');
    await screen.findByRole('radio', { name: 'B', checked: true });
    await pressButtons('Return');
    await screen.findByText('Asha Verma gets this when you connect');

    await app.restartApp();
    await act(async () => app.device.setNetwork('wifi'));

    await waitFor(() => expect(listReturnedGrades()).toEqual(['B']));
    expect(fixture.api.database.comments.listRows()).toMatchObject([{ body: 'Much closer.' }]);
  });
});
