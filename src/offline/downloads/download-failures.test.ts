import {
  FILE_ROUTE,
  flushTransfers,
  openTestDownloadQueue,
  startPartialDownload,
} from '@dev/testing/download-fixtures';

let fixture;
beforeEach(async () => {
  fixture = await openTestDownloadQueue();
});

async function downloadWithRetries(material) {
  await fixture.queue.enqueueDownloads(fixture.getTarget(material));
  await jest.runAllTimersAsync();
}

describe('network', () => {
  it('resumes a failed transfer on reconnection', async () => {
    const { api, device, video, getDownload, readSavedMd5 } = fixture;
    api.dropRequests(FILE_ROUTE, { skipCount: 1, count: 4 });
    await downloadWithRetries(video);
    expect(getDownload(video)).toMatchObject({ status: 'failed', savedFile: null });

    device.setNetwork('offline');
    device.setNetwork('wifi');
    await flushTransfers();

    expect(await readSavedMd5(video)).toBe(video.md5);
  });

  it('continues across a token refresh', async () => {
    const { api, video, readSavedMd5 } = fixture;
    const releaseResponses = await startPartialDownload(fixture);

    api.expireAccessTokens();
    releaseResponses();
    await flushTransfers();

    expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(await readSavedMd5(video)).toBe(video.md5);
  });

  it('finishes after the link slows to 2 KB/s', async () => {
    const { api, video, readSavedMd5 } = fixture;
    async function throttleResponse(_request, runRoute) {
      const response = await runRoute();
      const durationMs = Number(response.headers.get('Content-Length')) / 2;
      return new Promise((resolve) => setTimeout(resolve, durationMs, response));
    }
    api.interceptRequests(FILE_ROUTE, throttleResponse, { skipCount: 1 });

    await downloadWithRetries(video);

    expect(await readSavedMd5(video)).toBe(video.md5);
  });

  it('does not retry a refusal', async () => {
    const { api, session, chart, listRanges } = fixture;
    api.failRequests(FILE_ROUTE, { code: 'not_enrolled' });
    await downloadWithRetries(chart);

    await session.api.GET('/dashboard');
    await flushTransfers();

    expect(listRanges()).toEqual(['bytes=0-1999']);
  });
});

describe('wrong content with status 200', () => {
  const sendPageOfEqualSize = () => new Response('x'.repeat(2000));

  it('stores nothing of a Wi-Fi login page', async () => {
    const { api, pdf, getDownload, listStoredNames } = fixture;
    api.simulateCaptivePortal(FILE_ROUTE);

    await downloadWithRetries(pdf);

    expect(getDownload(pdf).errorCode).toBe('unexpected_response');
    expect(await listStoredNames()).toEqual([]);
  });

  it('repeats only the chunk that a Wi-Fi login page replaced', async () => {
    const { api, pdf, listRanges, readSavedMd5 } = fixture;
    api.simulateCaptivePortal(FILE_ROUTE, { skipCount: 1, count: 1 });

    await downloadWithRetries(pdf);

    expect(listRanges()).toEqual(['bytes=0-65535', 'bytes=65536-99999', 'bytes=65536-99999']);
    expect(await readSavedMd5(pdf)).toBe(pdf.md5);
  });

  it('downloads again after a checksum mismatch', async () => {
    const { api, chart, readSavedMd5 } = fixture;
    api.interceptRequests(FILE_ROUTE, sendPageOfEqualSize, { count: 1 });

    await downloadWithRetries(chart);

    expect(await readSavedMd5(chart)).toBe(chart.md5);
  });

  it('stops after a second checksum mismatch', async () => {
    const { api, chart, getDownload, listStoredNames } = fixture;
    api.interceptRequests(FILE_ROUTE, sendPageOfEqualSize);

    await downloadWithRetries(chart);

    expect(getDownload(chart)).toMatchObject({ errorCode: 'file_corrupt', savedFile: null });
    expect(await listStoredNames()).toEqual([]);
  });
});

describe('free space', () => {
  it('reports the shortfall before the first request', async () => {
    const { device, video, getDownload, listRanges } = fixture;
    device.fileSystem.setFreeBytes(20_200_000);

    await downloadWithRetries(video);

    expect(getDownload(video)).toMatchObject({ errorCode: 'disk_full', shortfallBytes: 300_000 });
    expect(listRanges()).toEqual([]);
  });

  describe('when the disk fills midway', () => {
    beforeEach(async () => {
      await downloadWithRetries(fixture.pdf);
      const releaseResponses = await startPartialDownload(fixture);
      fixture.device.fileSystem.setFreeBytes(0);
      releaseResponses();
      await flushTransfers();
    });

    it('reports the shortfall', () => {
      expect(fixture.getDownload(fixture.video)).toMatchObject({
        errorCode: 'disk_full',
        shortfallBytes: 20_434_464,
      });
    });

    it('keeps other downloads', async () => {
      expect(await fixture.readSavedMd5(fixture.pdf)).toBe(fixture.pdf.md5);
    });
  });
});

describe('a replaced file', () => {
  it('keeps the old copy while the new one is unverified', async () => {
    const { api, pdf, replaceFile, readSavedMd5 } = fixture;
    await downloadWithRetries(pdf);
    api.dropRequests(FILE_ROUTE, { skipCount: 1 });

    await downloadWithRetries(replaceFile(pdf));

    expect(await readSavedMd5(pdf)).toBe(pdf.md5);
  });

  it('deletes the old copy once the new one is verified', async () => {
    const { pdf, replaceFile, listStoredNames } = fixture;
    await downloadWithRetries(pdf);
    const newPdf = replaceFile(pdf);

    await downloadWithRetries(newPdf);

    expect(await listStoredNames()).toEqual([`${newPdf.fileKey}_${pdf.id}.pdf`]);
  });

  it('discards a running transfer of the old file', async () => {
    const { video, replaceFile, listStoredNames } = fixture;
    const releaseResponses = await startPartialDownload(fixture);
    const newVideo = replaceFile(video);

    await fixture.queue.enqueueDownloads(fixture.getTarget(newVideo));
    releaseResponses();
    await flushTransfers();

    expect(await listStoredNames()).toEqual([`${newVideo.fileKey}_${video.id}.mp4`]);
  });
});
