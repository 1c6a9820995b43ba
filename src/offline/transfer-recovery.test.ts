import { focusManager } from '@tanstack/react-query';
import {
  createDownloadFixture,
  FILE_ROUTE,
  flushTransfers,
  openTestDownloadQueue,
} from '@dev/testing/download-fixtures';
import { enqueuePhoto, UPLOAD_ROUTE } from '@dev/testing/queue-fixtures';

let fixture;
beforeEach(async () => {
  fixture = createDownloadFixture();
  // The link works whatever `connectivity` reports.
  fixture.device.fetch = fixture.api.fetch;
  fixture = await openTestDownloadQueue(fixture);
});

const listStatuses = (queue) => Object.values(queue.store.getState()).map(({ status }) => status);

async function enqueueDraftPhoto() {
  const fileKey = await enqueuePhoto(fixture.session);
  await fixture.session.drafts.putRecord({ id: 'lesson', values: {}, fileKeys: [fileKey] });
}

describe.each([
  {
    queueName: 'downloadQueue',
    route: FILE_ROUTE,
    startTransfer: () =>
      fixture.queue.enqueueDownloads(fixture.getTarget(fixture.pdf), { allowsCellular: true }),
    expectedStatus: 'idle',
  },
  {
    queueName: 'uploadQueue',
    route: UPLOAD_ROUTE,
    startTransfer: enqueueDraftPhoto,
    expectedStatus: 'uploaded',
  },
])('$queueName', ({ queueName, route, startTransfer, expectedStatus }) => {
  describe.each(['dropRequests', 'simulateCaptivePortal'])('after 20 s of %s', (fault) => {
    beforeEach(async () => {
      fixture.api[fault](route, { count: 4 });
      await startTransfer();
      await jest.advanceTimersByTimeAsync(20_000);
    });

    it('does not poll', async () => {
      await jest.advanceTimersByTimeAsync(600_000);

      expect(listStatuses(fixture.session[queueName])).toEqual(['failed']);
    });

    it('resumes once another request succeeds', async () => {
      await fixture.session.api.GET('/dashboard');
      await flushTransfers();

      expect(listStatuses(fixture.session[queueName])).toEqual([expectedStatus]);
    });

    it('resumes on return to the foreground', async () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
      await flushTransfers();

      expect(listStatuses(fixture.session[queueName])).toEqual([expectedStatus]);
    });

    it('resumes after a restart', async () => {
      await fixture.session.close();

      const { session } = await openTestDownloadQueue(fixture);
      await flushTransfers();

      expect(listStatuses(session[queueName])).toEqual([expectedStatus]);
    });
  });

  it('starts once a request succeeds despite a stale offline state', async () => {
    fixture.device.connectivity.setState({ isOnline: false, isWifi: false });
    await startTransfer();

    await fixture.session.api.GET('/dashboard');
    await flushTransfers();

    expect(listStatuses(fixture.session[queueName])).toEqual([expectedStatus]);
  });
});

it('resumes the failed files of a course when a later file succeeds', async () => {
  const { api, queue, courseTarget } = fixture;
  api.dropRequests(FILE_ROUTE, { count: 9 });

  await queue.enqueueDownloads(courseTarget);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await fixture.listStoredNames()).toHaveLength(3);
});

it('does not let downloads with wrong content resume each other', async () => {
  const { api, queue, pdf, video, chart, getTarget, listRanges } = fixture;
  api.interceptRequests(FILE_ROUTE, () => new Response('wrong content'));

  for (const material of [pdf, video, chart]) await queue.enqueueDownloads(getTarget(material));
  await jest.advanceTimersByTimeAsync(120_000);

  expect(listRanges()).toHaveLength(12);
});
