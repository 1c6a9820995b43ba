import { act, screen } from '@testing-library/react-native';
import { getSavedPath } from '@/offline/files/saved-files';
import { listSavedLessons } from '@/offline/lessons/lesson-files';
import { BackgroundSync } from '@/providers/BackgroundSync';
import { useCourseContent } from '@/queries/courses/course-content';
import {
  createDownloadFixture,
  FILE_ROUTE,
  openTestDownloadQueue,
} from '@dev/testing/download-fixtures';
import { createTestFile, createTestMaterial } from '@dev/testing/factories';
import { renderComponent } from '@dev/testing/render-component';
import { pressButton } from '@dev/testing/user-actions';
import { Text } from '../ui/Text';
import { CourseDownloadBar } from './CourseDownloadBar';
import { MaterialDownloadButton } from './MaterialDownloadButton';
import { useModuleAvailability } from './use-module-availability';

const LESSONS_ROUTE = 'GET /courses/{id}/lessons';

let fixture;
let images;
let lesson;
beforeEach(() => {
  fixture = createDownloadFixture();
  const { api, course, device } = fixture;
  images = Array.from({ length: 8 }, () =>
    createTestFile(api, { kind: 'image', sizeBytes: 100_000 }),
  );
  const body = images.map(({ fileKey }) => `![Step](/files/${fileKey})`).join('\n\n');
  lesson = createTestMaterial(api, { module: course.modules[0], title: 'Pinning', body });
  createTestMaterial(api, { module: course.modules[1], type: 'link' });
  device.setNetwork('cellular');
});

function ModuleAvailability({ module }) {
  return <Text>{`${module.title}: ${useModuleAvailability(module)}`}</Text>;
}

function CourseControls() {
  const content = useCourseContent(fixture.course.id).data;
  if (!content) return null;
  const { course, modules } = content;
  return (
    <>
      <CourseDownloadBar content={content} />
      <MaterialDownloadButton courseId={course.id} material={modules[0].materials.at(-1)} />
      {modules.map((module) => (
        <ModuleAvailability key={module.id} module={module} />
      ))}
    </>
  );
}

const runTransfers = (durationMs = 1000) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function openCourse() {
  fixture = await openTestDownloadQueue(fixture);
  await renderComponent(
    <>
      <BackgroundSync />
      <CourseControls />
    </>,
    fixture.session,
  );
  await runTransfers();
  await runTransfers();
}

async function downloadCourse(durationMs) {
  await openCourse();
  await pressButton(/Download course/);
  await runTransfers();
  await pressButton('Use mobile data this time');
  await runTransfers(durationMs);
}

function getSavedSize({ fileKey }, variant) {
  return fixture.device.fileSystem.getFileSize(getSavedPath(fixture.session, { fileKey, variant }));
}

function stallFiles(isStalled) {
  fixture.api.interceptRequests(FILE_ROUTE, (request, runRoute) =>
    isStalled(request) ? new Promise(() => undefined) : runRoute(),
  );
}

describe('a course downloaded on mobile data', () => {
  beforeEach(() => downloadCourse());

  it('has every lesson image', async () => {
    const sizes = await Promise.all(images.map((image) => getSavedSize(image, 'original')));

    expect(sizes).toEqual(Array(8).fill(100_000));
  });

  it('has the text of its PDFs', async () => {
    expect(await getSavedSize(fixture.pdf, 'text')).toBeGreaterThan(0);
  });

  it('is still downloaded after a restart without a connection', async () => {
    await screen.unmountAsync();
    await fixture.session.close();
    fixture.device.setNetwork('offline');

    await openCourse();

    expect(screen.getByText('Course downloaded')).toBeOnTheScreen();
  });

  it('waits for a connection after an offline restart without one of its images', async () => {
    const { device, session } = fixture;
    await screen.unmountAsync();
    await session.close();
    await device.fileSystem.deleteFile(
      getSavedPath(session, { ...images[0], variant: 'original' }),
    );
    device.setNetwork('offline');

    await openCourse();

    expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  });

  it('marks a module as on this phone', () => {
    expect(screen.getByText('Working on the bias: on this phone')).toBeOnTheScreen();
  });

  it('does not count a web link as on this phone', () => {
    expect(screen.getByText('Skirts: 1 on this phone')).toBeOnTheScreen();
  });

  it('keeps no transfer for an edited lesson that the prefetch saves', async () => {
    fixture.api.database.materials.updateRow(lesson.id, { body: 'Pin the selvedge first.' });

    await act(() => fixture.session.cache.queryClient.refetchQueries());
    await runTransfers();

    expect(fixture.getDownload(lesson)).toBeUndefined();
    expect(screen.getByText('Course downloaded')).toBeOnTheScreen();
  });
});

it.each([
  ['a lesson image', () => stallFiles(({ path }) => path.includes(images[2].fileKey))],
  ['the text of a PDF', () => stallFiles(({ query }) => query.variant === 'text')],
  ['a lesson body', () => fixture.api.delayResponses(LESSONS_ROUTE)],
])('is still downloading while %s is missing', async (_name, stallAsset) => {
  stallAsset();

  await downloadCourse();

  expect(screen.getByText('Downloading')).toBeOnTheScreen();
});

it('saves the lesson bodies that the prefetch has not', async () => {
  fixture.api.delayResponses(LESSONS_ROUTE, { count: 1 });

  await downloadCourse();

  expect(await listSavedLessons(fixture.session, fixture.course.id)).toHaveLength(2);
});

it('finishes on a link that drops every second request', async () => {
  const droppedRanges = new Set();
  fixture.api.interceptRequests(FILE_ROUTE, ({ path, headers }, runRoute) => {
    const rangeStart = `${path} ${headers.range?.split('-')[0]}`;
    if (droppedRanges.has(rangeStart)) return runRoute();
    droppedRanges.add(rangeStart);
    throw new TypeError('connection dropped');
  });

  await downloadCourse(60_000);

  expect(await getSavedSize(images[7], 'original')).toBe(100_000);
  expect(screen.getByText('Course downloaded')).toBeOnTheScreen();
});

describe('an illustrated lesson', () => {
  beforeEach(openCourse);

  it('offers a download while its images wait for Wi-Fi', () => {
    expect(screen.getByRole('button', { name: 'Download Pinning' })).toBeOnTheScreen();
  });

  it('is available offline once its images are prefetched', async () => {
    await act(async () => fixture.device.setNetwork('wifi'));
    await runTransfers();

    expect(screen.getByLabelText('Available offline')).toBeOnTheScreen();
  });
});
