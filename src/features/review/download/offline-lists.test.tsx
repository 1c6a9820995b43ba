import { act, screen } from '@testing-library/react-native';
import { merge } from 'es-toolkit/object';
import { createReviewFixture } from '@dev/testing/review-fixtures';
import { pressButtons } from '@dev/testing/user-actions';

let fixture;

beforeEach(() => {
  fixture = createReviewFixture();
});

it('lists a downloaded submission that arrived after the grid loaded', async () => {
  fixture.submitWork();
  await fixture.renderGrid();
  await screen.findByText('Asha Verma');
  fixture.submitWork({ fullName: 'Yuki Mori' });

  await pressButtons('Download for offline review');

  expect(await screen.findByText('All 2 are on this phone for review offline')).toBeOnTheScreen();
});

describe('Today, offline after a download,', () => {
  beforeEach(async () => {
    const submission = fixture.submitWork({ grade: 'B', note: 'I recut the back.' });
    const { items, receivedAt } = submission;
    fixture.api.stubResponses('GET /console/unreturned-submissions', {
      items: [{ ...submission, cover: items[0], itemCount: items.length }],
      nextCursor: null,
    });
    fixture.api.stubResponses('GET /console/overview', (overview) =>
      merge(overview, { unreturnedSubmissions: { count: 1, oldestAt: receivedAt } }),
    );
    const app = await fixture.renderGrid();
    await pressButtons('Download for offline review');
    await screen.findByText('It’s on this phone for review offline');
    await act(async () => app.device.setNetwork('offline'));
    await app.restartApp();
  });

  it('opens a submission from Work to review', async () => {
    await pressButtons(/^Work to review/, /Asha Verma/);

    expect(await screen.findByText('I recut the back.')).toBeOnTheScreen();
  });

  it('does not count a submission whose return is queued', async () => {
    await pressButtons(/Oldest from/, /Asha Verma/, 'Return');
    await screen.findByText('Nothing to review');

    await pressButtons('Back');

    expect(await screen.findByRole('button', { name: /^Work to review/ })).toHaveTextContent(
      /Nothing waiting/,
    );
  });
});
