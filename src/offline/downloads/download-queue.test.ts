import {
  FILE_ROUTE,
  flushTransfers,
  openTestDownloadQueue,
  startPartialDownload,
} from '@dev/testing/download-fixtures';
import { createTestMaterial, createTestStaff, createTestStudent } from '@dev/testing/factories';
import { wifiOnlyPreference } from './download';

let fixture;
beforeEach(async () => {
  fixture = await openTestDownloadQueue();
});

async function downloadTarget(target, options) {
  await fixture.queue.enqueueDownloads(target, options);
  await flushTransfers();
}

function listRequestedKeys() {
  return fixture.api
    .listRequests(FILE_ROUTE)
    .filter(({ headers }) => headers.range)
    .map(({ path }) => path.replace('/files/', ''));
}

describe('storing', () => {
  it('assembles a file from Range chunks that grow on a fast link', async () => {
    const { video, getTarget, listRanges, readSavedMd5 } = fixture;

    await downloadTarget(getTarget(video));

    expect(listRanges()).toEqual(['bytes=0-65535', 'bytes=65536-327679', 'bytes=327680-499999']);
    expect(await readSavedMd5(video)).toBe(video.md5);
  });

  it('names the file after its key, whatever the title holds', async () => {
    const { pdf, getTarget, listStoredNames } = fixture;

    await downloadTarget(getTarget({ ...pdf, title: 'Week 1/2: 50% #3 é' }));

    expect(await listStoredNames()).toEqual([`${pdf.fileKey}_${pdf.id}.pdf`]);
  });

  it('does not fetch a saved file again', async () => {
    const { chart, getTarget, listRanges } = fixture;
    await downloadTarget(getTarget(chart));

    await downloadTarget(getTarget(chart));

    expect(listRanges()).toEqual(['bytes=0-1999']);
  });

  it('finds a file after the documents directory has moved', async () => {
    const { device, session, pdf, getTarget } = fixture;
    await downloadTarget(getTarget(pdf));
    await session.close();

    device.setNetwork('offline');
    device.fileSystem.moveRoot();
    const { readSavedMd5 } = await openTestDownloadQueue(fixture);

    expect(await readSavedMd5(pdf)).toBe(pdf.md5);
  });

  it('drops the record of a file that is missing at start', async () => {
    const { device, session, pdf, getTarget } = fixture;
    await downloadTarget(getTarget(pdf));
    await session.close();

    await device.fileSystem.deleteDirectory(session.scopes.downloads);
    const { queue } = await openTestDownloadQueue(fixture);

    expect(queue.store.getState()).toEqual({});
  });

  it('hides downloads from another user of the phone', async () => {
    const { api, session, courseTarget } = fixture;
    await downloadTarget(courseTarget);
    await session.close();

    const { queue } = await openTestDownloadQueue({ ...fixture, user: createTestStudent(api) });

    expect(queue.store.getState()).toEqual({});
  });

  it('downloads for staff, who have no enrollment', async () => {
    fixture = await openTestDownloadQueue({ ...fixture, user: createTestStaff(fixture.api) });
    const { pdf, getTarget, readSavedMd5 } = fixture;

    await downloadTarget(getTarget(pdf));

    expect(await readSavedMd5(pdf)).toBe(pdf.md5);
  });
});

describe('order', () => {
  it('runs two transfers at a time', async () => {
    const { api, courseTarget, pdf, video } = fixture;
    api.delayResponses(FILE_ROUTE);

    await downloadTarget(courseTarget);

    expect(listRequestedKeys()).toEqual([pdf.fileKey, video.fileKey]);
  });

  it('preempts a running transfer for an urgent one', async () => {
    const { api, courseTarget, chart, getTarget, readSavedMd5 } = fixture;
    api.delayResponses(FILE_ROUTE, { count: 2 });
    await downloadTarget(courseTarget);

    await downloadTarget(getTarget(chart), { isUrgent: true });

    expect(await readSavedMd5(chart)).toBe(chart.md5);
  });
});

describe('on mobile data', () => {
  beforeEach(async () => {
    fixture.device.setNetwork('cellular');
    await downloadTarget(fixture.courseTarget);
  });

  it('fetches nothing by default', () => {
    expect(listRequestedKeys()).toEqual([]);
  });

  it('starts when Wi-Fi returns', async () => {
    fixture.device.setNetwork('wifi');
    await flushTransfers();

    expect(await fixture.listStoredNames()).toHaveLength(3);
  });

  it('starts when Wi-Fi only is turned off', async () => {
    await fixture.session.devicePreferences.putRecord({ id: wifiOnlyPreference.id, value: false });
    await flushTransfers();

    expect(await fixture.listStoredNames()).toHaveLength(3);
  });

  it('exempts only the requested file', async () => {
    await downloadTarget(fixture.getTarget(fixture.chart), { allowsCellular: true });

    expect(listRequestedKeys()).toEqual([fixture.chart.fileKey]);
  });

  it('does not apply an override to a later version of the file', async () => {
    const { chart, getTarget, replaceFile } = fixture;
    await downloadTarget(getTarget(chart), { allowsCellular: true });

    await downloadTarget(getTarget(replaceFile(chart)));

    expect(listRequestedKeys()).toEqual([chart.fileKey]);
  });
});

describe('pausing and removal', () => {
  it('keeps a paused transfer and its progress across a restart', async () => {
    const releaseResponses = await startPartialDownload(fixture);
    await fixture.queue.pauseDownloads([fixture.video.id]);
    await fixture.session.close();
    releaseResponses();

    const { queue } = await openTestDownloadQueue(fixture);
    await flushTransfers();

    expect(Object.values(queue.progressStore.getState())).toEqual([
      { receivedBytes: 65_536, isActive: false },
    ]);
  });

  it('resumes a paused transfer from the bytes on disk', async () => {
    const { queue, video, listRanges, readSavedMd5 } = fixture;
    const releaseResponses = await startPartialDownload(fixture);
    await queue.pauseDownloads([video.id]);
    releaseResponses();

    await queue.resumeDownloads([video.id]);
    await flushTransfers();

    expect(listRanges()[2]).toBe('bytes=65536-131071');
    expect(await readSavedMd5(video)).toBe(video.md5);
  });

  it('leaves no file or progress of a cancelled transfer', async () => {
    const { queue, video, getTarget, listStoredNames } = fixture;
    await startPartialDownload(fixture);

    await queue.cancelDownloads(getTarget(video));

    expect(await listStoredNames()).toEqual([]);
    expect(queue.progressStore.getState()).toEqual({});
  });

  it('leaves no file of a removed course', async () => {
    const { queue, courseTarget, listStoredNames } = fixture;
    await downloadTarget(courseTarget);

    await queue.removeDownloads(courseTarget);

    expect(await listStoredNames()).toEqual([]);
  });

  it('keeps a material that shares its file key with a removed one', async () => {
    const { api, queue, course, pdf, getTarget, readSavedMd5 } = fixture;
    const copy = createTestMaterial(api, {
      module: course.modules[1],
      type: 'pdf',
      fileKey: pdf.fileKey,
    });
    await downloadTarget(getTarget(pdf));
    await downloadTarget(getTarget(copy));

    await queue.removeDownloads(getTarget(pdf));

    expect(await readSavedMd5(copy)).toBe(pdf.md5);
  });

  it('deletes an unreferenced file at start', async () => {
    const { device, session, listStoredNames } = fixture;
    await session.close();
    await device.fileSystem.writeFile(`${session.scopes.downloads}/orphan.pdf.part`, 'bytes');

    await openTestDownloadQueue(fixture);
    await flushTransfers();

    expect(await listStoredNames()).toEqual([]);
  });
});
