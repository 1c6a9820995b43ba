import { act, screen } from '@testing-library/react-native';
import { BackgroundSync } from '@/providers/BackgroundSync';
import { FILE_ROUTE, openTestDownloadQueue } from '@dev/testing/download-fixtures';
import { renderComponent } from '@dev/testing/render-component';
import { pressButton } from '@dev/testing/user-actions';
import { CourseDownloadBar } from './CourseDownloadBar';
import { MaterialDownloadButton } from './MaterialDownloadButton';

const runTransfers = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
    await runTransfers();
  }
}

let fixture;
beforeEach(async () => {
  fixture = await openTestDownloadQueue();
  const { course, video, session } = fixture;
  await renderComponent(
    <>
      <BackgroundSync />
      <CourseDownloadBar content={{ course, modules: course.modules }} />
      <MaterialDownloadButton courseId={course.id} material={video} />
    </>,
    session,
  );
  await runTransfers();
});

describe('a single file that moves from Wi-Fi to mobile data', () => {
  beforeEach(async () => {
    const releaseResponses = fixture.api.delayResponses(FILE_ROUTE, { skipCount: 1 });
    await pressButtons('Download Cowl neck');
    await act(async () => fixture.device.setNetwork('cellular'));
    releaseResponses();
    await runTransfers();
  });

  it('waits', () => {
    expect(screen.getByRole('button', { name: 'Waiting for Wi-Fi: Cowl neck' })).toBeOnTheScreen();
  });

  it('continues once the student allows mobile data', async () => {
    await pressButtons('Waiting for Wi-Fi: Cowl neck', 'Use mobile data this time');

    expect(await fixture.readSavedMd5(fixture.video)).toBe(fixture.video.md5);
  });
});

describe('a file that staff replace during its download', () => {
  let newVideo;
  let releaseResponses;
  beforeEach(async () => {
    const { api, video } = fixture;
    releaseResponses = api.delayResponses(FILE_ROUTE, { skipCount: 1 });
    await pressButtons('Download Cowl neck');
    newVideo = fixture.replaceFile(video);
    api.database.files.deleteRow(video.fileKey);
  });

  it('is followed by the new file', async () => {
    releaseResponses();
    await runTransfers();

    expect(await fixture.readSavedMd5(newVideo)).toBe(newVideo.md5);
  });

  it('is followed by the new file on Retry when the course could not be refreshed', async () => {
    fixture.api.dropRequests('GET /courses/{id}/outline', { count: 1 });
    releaseResponses();
    await runTransfers();

    await pressButtons('Download failed: Cowl neck', 'Retry');

    expect(await fixture.readSavedMd5(newVideo)).toBe(newVideo.md5);
  });
});

describe('a running course download with one cancelled file', () => {
  let releaseResponses;
  beforeEach(async () => {
    const { api, queue, video, getTarget } = fixture;
    releaseResponses = api.delayResponses(FILE_ROUTE);
    await pressButtons(/Download course/, 'Download 602 KB');
    await act(() => queue.cancelDownloads(getTarget(video)));
    await runTransfers();
  });

  it('shows the progress of the other files', () => {
    expect(screen.getByText('0 of 102 KB')).toBeOnTheScreen();
  });

  it('resumes without the cancelled file', async () => {
    await pressButtons(/Downloading/, 'Pause');
    releaseResponses();

    await pressButtons(/Paused/, 'Resume');

    expect(screen.getByText('1 file · 500 KB')).toBeOnTheScreen();
  });
});

it('offers the course while only a single file downloads', async () => {
  fixture.api.delayResponses(FILE_ROUTE);

  await pressButtons('Download Cowl neck');

  expect(screen.getByText('Download course')).toBeOnTheScreen();
});
