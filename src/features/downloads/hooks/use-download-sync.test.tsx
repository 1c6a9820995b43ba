import { act } from '@testing-library/react-native';
import { wifiOnlyPreference } from '@/offline/downloads/download';
import { createModuleTarget } from '@/offline/downloads/download-target';
import { BackgroundSync } from '@/providers/BackgroundSync';
import { DASHBOARD_KEY } from '@/queries/dashboard/dashboard';
import { openTestDownloadQueue } from '@dev/testing/download-fixtures';
import { createTestMaterial } from '@dev/testing/factories';
import { renderComponent } from '@dev/testing/render-component';

let fixture;
beforeEach(async () => {
  fixture = await openTestDownloadQueue();
  await renderComponent(<BackgroundSync />, fixture.session);
  await runTransfers();
});

function runTransfers() {
  return act(() => jest.advanceTimersByTimeAsync(20_000));
}

async function downloadTarget(target) {
  await fixture.queue.enqueueDownloads(target);
  await runTransfers();
}

async function syncWithServer() {
  await fixture.session.cache.queryClient.refetchQueries();
  await runTransfers();
}

function addPdf(moduleIndex) {
  return createTestMaterial(fixture.api, {
    module: fixture.course.modules[moduleIndex],
    type: 'pdf',
  });
}

it('adds the text of a PDF that release 1.1.0 downloaded', async () => {
  const { device, session, queue, replaceFile, getTarget } = fixture;
  await act(async () => device.setNetwork('cellular'));
  const pdf = replaceFile(fixture.pdf);
  const target = getTarget(pdf);
  delete target.sources[0].assets;
  await session.devicePreferences.putRecord({ id: wifiOnlyPreference.id, value: false });
  await downloadTarget(target);

  await syncWithServer();

  expect(queue.assetIndex.listMissingAssets(getTarget(pdf).sources[0])).toEqual([]);
});

describe('a downloaded course', () => {
  beforeEach(() => downloadTarget(fixture.courseTarget));

  it('downloads a new material', async () => {
    const material = addPdf(1);

    await syncWithServer();

    expect(await fixture.readSavedMd5(material)).toBe(material.md5);
  });

  it('downloads a replaced file', async () => {
    const material = fixture.replaceFile(fixture.pdf);

    await syncWithServer();

    expect(await fixture.readSavedMd5(material)).toBe(material.md5);
  });

  it('does not restore a material that the student removed', async () => {
    await fixture.queue.removeDownloads(fixture.getTarget(fixture.pdf));

    await syncWithServer();

    expect(fixture.getDownload(fixture.pdf)).toBeUndefined();
  });

  it('skips a new material of a module that the student removed', async () => {
    const { queue, course, getDownload } = fixture;
    await queue.removeDownloads(createModuleTarget(course.id, course.modules[1]));
    const material = addPdf(1);

    await syncWithServer();

    expect(getDownload(material)).toBeUndefined();
  });

  it('removes a deleted material', async () => {
    fixture.api.database.materials.deleteRows({ id: fixture.pdf.id });

    await syncWithServer();

    expect(await fixture.listStoredNames()).toHaveLength(2);
  });

  it.each([
    ['withdrawn', 0],
    ['completed', 3],
  ])('with a %s enrollment keeps %i files', async (status, expectedCount) => {
    fixture.api.database.enrollments.updateRow(fixture.enrollment.id, { status });

    await syncWithServer();

    expect(await fixture.listStoredNames()).toHaveLength(expectedCount);
  });

  it.each(['failRequests', 'dropRequests', 'simulateCaptivePortal'])(
    'is kept when a sync fails with %s',
    async (fault) => {
      fixture.api[fault]('*');

      await syncWithServer();

      expect(await fixture.listStoredNames()).toHaveLength(3);
    },
  );

  it('is kept when only the local cache lacks the enrollment', async () => {
    fixture.session.cache.queryClient.setQueryData(DASHBOARD_KEY, (dashboard) => ({
      ...dashboard,
      enrollments: [],
    }));
    await runTransfers();

    expect(await fixture.listStoredNames()).toHaveLength(3);
  });
});

it('downloads the new materials of a downloaded module only', async () => {
  const { course, readSavedMd5 } = fixture;
  await downloadTarget(createModuleTarget(course.id, course.modules[0]));
  const materials = [addPdf(0), addPdf(1)];

  await syncWithServer();

  expect(await Promise.all(materials.map(readSavedMd5))).toEqual([materials[0].md5, null]);
});
